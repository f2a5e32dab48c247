import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Divider } from '../../../components/common/Divider';
import { LinkRow } from '../../../components/common/LinkRow';
import { formatDate } from '../../../locales/formats';
import type { CompletedTest } from '../../../services/api/completedTest';
import { spacing } from '../../../styles/tokens';
import { interpretTest } from './interpretation';

interface DetailsCardProps {
  test: CompletedTest;
  /** Null on an earlier result, whose due date no longer applies. */
  nextDueDate: string | null;
  onShareReport(): void;
}

function formatDistanceRange(minimumM: number, maximumM: number): string {
  const limits = new Set([minimumM.toFixed(1), maximumM.toFixed(1)]);
  return `${[...limits].join(' – ')} m`;
}

export function DetailsCard({
  test,
  nextDueDate,
  onShareReport,
}: DetailsCardProps): ReactElement {
  const { t } = useTranslation('result');
  const navigation = useNavigation();
  const { minDistanceM, maxDistanceM, rightAcuity, leftAcuity } = test;
  return (
    <Card isList>
      <View style={styles.details}>
        {nextDueDate !== null && (
          <DetailRow
            icon="calendar-clock-outline"
            // The due date must not read as the date of the advised retest.
            label={t(
              interpretTest(test).isRetestOffered
                ? 'nextRoutineTest'
                : 'nextTest',
            )}
            value={formatDate(nextDueDate)}
          />
        )}
        {minDistanceM !== null && maxDistanceM !== null && (
          <DetailRow
            icon="ruler"
            label={t('distance')}
            value={formatDistanceRange(minDistanceM, maxDistanceM)}
          />
        )}
      </View>
      <Divider />
      <LinkRow
        icon="image-filter-center-focus"
        label={t('simulation.title')}
        onPress={() =>
          navigation.navigate('BlurSimulation', { rightAcuity, leftAcuity })
        }
      />
      <Divider />
      <LinkRow
        icon="file-document-outline"
        label={t('report.title')}
        onPress={onShareReport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingVertical: spacing.md },
});
