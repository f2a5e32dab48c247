import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import type { ScreenProps } from '../../routes/routeParams';
import { useChild, useIsOnline, useUser } from '../../shared/redux/hooks';
import { useTestResult } from '../../shared/redux/useTestResult';
import { NearbyClinics } from './NearbyClinics';

export function HospitalListScreen({
  navigation,
  route,
}: ScreenProps<'HospitalList'>): ReactElement {
  const { t } = useTranslation('booking');
  const user = useUser();
  const isOnline = useIsOnline();
  const child = useChild(route.params?.childId);
  const { test, query } = useTestResult(
    route.params?.testId ?? child?.latestCompletedTest?.id,
  );
  const isInKorea = user?.region === 'KR';
  const [opensDistrictPicker] = useState(
    isInKorea && user.district === null && isOnline,
  );

  useEffect(() => {
    if (opensDistrictPicker) {
      navigation.navigate('DistrictPicker');
    }
  }, [opensDistrictPicker, navigation]);

  if (isInKorea && user.district !== null && !query.isLoading) {
    // Another result starts from its own filter.
    return (
      <NearbyClinics key={test?.id} district={user.district} test={test} />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('clinics.title')} />}>
      <ScrollContent>
        {!isInKorea && (
          <MessageState
            icon="earth"
            title={t('clinics.koreaOnlyTitle')}
            message={t('clinics.koreaOnlyMessage')}
          >
            <Button
              variant="outline"
              label={t('clinics.changeRegion')}
              onPress={() => navigation.navigate('Settings')}
            />
          </MessageState>
        )}
        {isInKorea &&
          (user.district === null ? (
            <MessageState
              icon="map-marker-outline"
              title={t('clinics.districtTitle')}
              message={t('clinics.districtMessage')}
            >
              <Button
                label={t('clinics.chooseDistrict')}
                isDisabled={!isOnline}
                onPress={() => navigation.navigate('DistrictPicker')}
              />
            </MessageState>
          ) : (
            <Skeleton cardCount={3} />
          ))}
      </ScrollContent>
    </Screen>
  );
}
