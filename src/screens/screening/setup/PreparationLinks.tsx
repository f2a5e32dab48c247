import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { LinkRow } from '../../../components/common/LinkRow';

interface PreparationLinksProps {
  childId: string;
  isDistanceCalibrated: boolean;
  isScreenCalibrated: boolean;
}

export function PreparationLinks({
  childId,
  isDistanceCalibrated,
  isScreenCalibrated,
}: PreparationLinksProps): ReactElement {
  const { t } = useTranslation('screening');
  const navigation = useNavigation();
  return (
    <Card isList>
      <LinkRow
        icon="tape-measure"
        label={t('preparation.distance')}
        description={t('preparation.distanceDescription')}
        value={isDistanceCalibrated ? t('preparation.measured') : undefined}
        onPress={() => navigation.navigate('DistanceCalibration', { childId })}
      />
      <Divider />
      <LinkRow
        icon="credit-card-outline"
        label={t('preparation.screen')}
        description={t('preparation.screenDescription')}
        value={isScreenCalibrated ? t('preparation.measured') : undefined}
        onPress={() => navigation.navigate('ScreenCalibration')}
      />
      <Divider />
      <LinkRow
        icon="play-circle-outline"
        label={t('preparation.practice')}
        description={t('preparation.practiceDescription')}
        onPress={() => navigation.navigate('Practice', { childId })}
      />
    </Card>
  );
}
