import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EyeLabel } from '../../../components/common/EyeLabel';
import { Notice } from '../../../components/common/Notice';
import { PillTabs } from '../../../components/common/PillTabs';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { EYES } from '../../../domain/screening/procedure';
import { formatAcuity } from '../../../locales/formats';
import type { ScreenProps } from '../../../routes/routeParams';
import { getAcuity } from '../../../services/api/completedTest';
import { spacing } from '../../../styles/tokens';
import { describeAcuity } from '../describeAcuity';
import { BlurredClassroom } from './BlurredClassroom';

const MODES = ['result', 'clear'] as const;
const CLEAR_ACUITY = 1;

export function BlurSimulationScreen({
  route,
}: ScreenProps<'BlurSimulation'>): ReactElement {
  const { t } = useTranslation('result', { keyPrefix: 'simulation' });
  const [mode, setMode] = useState<(typeof MODES)[number]>('result');
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <PillTabs
          isOnSurface
          tabs={MODES.map(value => ({ value, label: t(value) }))}
          selectedValue={mode}
          onSelect={setMode}
        />
      }
    >
      <ScrollContent>
        <Notice
          tone="warning"
          icon="information-outline"
          title={t('noticeTitle')}
          message={t('notice')}
        />
        {EYES.map(eye => {
          const measuredAcuity = getAcuity(route.params, eye);
          const acuity = mode === 'clear' ? CLEAR_ACUITY : measuredAcuity;
          return (
            <Card key={eye} style={styles.card}>
              <View accessible style={styles.caption}>
                <EyeLabel eye={eye} />
                <AppText variant="heading">
                  {mode === 'clear'
                    ? t('comparison', { acuity: formatAcuity(acuity) })
                    : formatAcuity(acuity)}
                </AppText>
              </View>
              <BlurredClassroom
                acuity={acuity}
                label={t('pictureLabel', { acuity: describeAcuity(acuity) })}
              />
            </Card>
          );
        })}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
