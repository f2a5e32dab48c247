import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClinicZoneNote } from '../../components/appointments/ClinicZoneNote';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { layoutStyles } from '../../components/common/layoutStyles';
import { MessageState } from '../../components/common/MessageState';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { formatShortClinicDateTime } from '../../locales/clinicTime';
import { formatDistrict } from '../../locales/formats';
import {
  clinicsApi,
  useListClinicsInfiniteQuery,
} from '../../services/api/clinicsApi';
import type { Schemas, VisionTest } from '../../services/api/types';
import { usePagedItems } from '../../services/api/usePagedItems';
import {
  useAppSelector,
  useChild,
  useIsOnline,
} from '../../shared/redux/hooks';
import { ClinicCard } from './ClinicCard';

type ClinicFilter = 'all' | 'pediatric' | 'other';

const PEDIATRIC_PARAMETER = { all: undefined, pediatric: true, other: false };

interface NearbyClinicsProps {
  district: Schemas['District'];
  /** The result that the search started from. */
  test: VisionTest | undefined;
}

/** Hospital List for a guardian in Korea whose district is known. */
export function NearbyClinics({
  district,
  test,
}: NearbyClinicsProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const child = useChild(test?.childId);
  const canBook = useAppSelector(
    state =>
      state.cache.children?.some(
        ({ latestCompletedTest }) => latestCompletedTest !== null,
      ) ?? false,
  );
  const [filter, setFilter] = useState<ClinicFilter>(
    test?.outcome === 'refer' ? 'pediatric' : 'all',
  );
  const [selectedSlotId, setSelectedSlotId] = useState<string>();
  const query = useListClinicsInfiniteQuery(
    { districtCode: district.code, pediatric: PEDIATRIC_PARAMETER[filter] },
    { refetchOnMountOrArgChange: true },
  );
  const clinics = usePagedItems(query);
  const selectedSlot = clinics
    ?.flatMap(clinic => clinic.nextSlots)
    .find(({ id }) => id === selectedSlotId);
  const prefetchClinic = clinicsApi.usePrefetch('getClinic');
  const districtName = formatDistrict(district);

  const showOtherButton = filter === 'pediatric' && (
    <Button
      variant="outline"
      label={t('clinics.showOther')}
      onPress={() => setFilter('other')}
    />
  );

  const header = (
    <>
      <View style={layoutStyles.wrappingRow}>
        <Chip
          role="button"
          icon="map-marker-outline"
          label={districtName}
          accessibilityLabel={t('clinics.changeDistrict', {
            district: districtName,
          })}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('DistrictPicker')}
        />
        <Chip
          role="checkbox"
          icon={filter === 'pediatric' ? 'check' : undefined}
          label={t('clinics.pediatric')}
          isSelected={filter === 'pediatric'}
          onPress={() =>
            setFilter(filter === 'pediatric' ? 'all' : 'pediatric')
          }
        />
        {filter === 'other' && (
          <Chip
            isSelected
            role="checkbox"
            icon="check"
            label={t('clinics.other')}
            onPress={() => setFilter('all')}
          />
        )}
      </View>
      {Boolean(clinics?.length) && (
        <AppText variant="caption" isSecondary>
          {child
            ? t('clinics.introForResult', { name: child.name })
            : t('clinics.intro')}
        </AppText>
      )}
      {canBook && <ClinicZoneNote />}
      {!canBook && Boolean(clinics?.length) && (
        <Notice
          tone="warning"
          icon="information-outline"
          title={t('clinics.noTestTitle')}
          message={t('clinics.noTestMessage')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('clinics.title')} />}
      footer={
        selectedSlot && (
          <Button
            label={t('requestTime', {
              time: formatShortClinicDateTime(selectedSlot.startsAt),
            })}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.navigate('BookingForm', {
                clinicId: selectedSlot.clinicId,
                slotId: selectedSlot.id,
                startsAt: selectedSlot.startsAt,
                testId: test?.id,
              })
            }
          />
        )
      }
    >
      <PagedList
        // Another filter starts at the top of its list.
        key={filter}
        query={query}
        items={clinics}
        header={header}
        footer={showOtherButton}
        emptyState={
          filter === 'pediatric' ? (
            <MessageState
              icon="hospital-building"
              title={t('clinics.noPediatricTitle')}
              message={t('clinics.noPediatricMessage')}
            >
              {showOtherButton}
            </MessageState>
          ) : (
            <MessageState
              icon="hospital-building"
              title={t('clinics.emptyTitle')}
              message={t('clinics.emptyMessage')}
            />
          )
        }
        renderItem={clinic => (
          <ClinicCard
            clinic={clinic}
            canBook={canBook}
            selectedSlotId={selectedSlotId}
            onSelectSlot={({ id }) => {
              setSelectedSlotId(id);
              prefetchClinic(clinic.id);
            }}
            onShowAllTimes={() =>
              navigation.navigate('ClinicTimes', {
                clinicId: clinic.id,
                testId: test?.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
