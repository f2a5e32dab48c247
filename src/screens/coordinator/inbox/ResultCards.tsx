import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TestSummary } from '../../../components/appointments/TestSummary';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Icon } from '../../../components/common/Icon';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Notice } from '../../../components/common/Notice';
import { formatAcuity, formatDate } from '../../../locales/formats';
import type { CompletedTest } from '../../../services/api/completedTest';
import { LevelTable } from './LevelTable';
import { SectionCard } from './SectionCard';

/** The attached result, its answers per level, and the symptoms noted before the test. */
export function ResultCards({ test }: { test: CompletedTest }): ReactElement {
  const { t } = useTranslation('coordinator');
  const { previousTest, minDistanceM, maxDistanceM } = test;
  const findings = [
    ...test.outcomeReasons.map(reason =>
      t(`detail.reasons.${reason}`, {
        threshold: formatAcuity(test.referralThreshold),
      }),
    ),
    ...test.droppedEyes.map(eye => t(`detail.dropped.${eye}`)),
  ];
  return (
    <>
      <Card>
        <TestSummary title={t('detail.result')} test={test} />
        {findings.length > 0 && (
          <Notice
            tone="warning"
            icon="alert-outline"
            message={findings.join('\n')}
          />
        )}
        {previousTest !== null && (
          <DetailRow
            icon="history"
            label={t('detail.previousTest', {
              date: formatDate(previousTest.finishedAt),
            })}
            value={t('detail.previousAcuities', {
              right: formatAcuity(previousTest.rightAcuity),
              left: formatAcuity(previousTest.leftAcuity),
            })}
          />
        )}
        {minDistanceM !== null && maxDistanceM !== null && (
          <DetailRow
            icon="ruler"
            label={t('detail.distance')}
            value={t('detail.distanceRange', {
              min: minDistanceM.toFixed(2),
              max: maxDistanceM.toFixed(2),
            })}
          />
        )}
        <AppText variant="caption" isSecondary>
          {t('detail.disclaimer')}
        </AppText>
      </Card>
      <SectionCard title={t('detail.symptoms')}>
        {test.symptoms.length === 0 && (
          <AppText isSecondary>{t('detail.noSymptoms')}</AppText>
        )}
        {test.symptoms.map(symptom => (
          <View key={symptom} style={layoutStyles.row}>
            <Icon name="eye-outline" size={20} />
            <AppText style={layoutStyles.fill}>
              {t(`detail.symptom.${symptom}`)}
            </AppText>
          </View>
        ))}
      </SectionCard>
      <SectionCard title={t('detail.answers')}>
        <LevelTable test={test} />
      </SectionCard>
    </>
  );
}
