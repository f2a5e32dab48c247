import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EyeLabel } from '../../../components/common/EyeLabel';
import { TestWarnings } from '../../../components/common/TestWarnings';
import {
  convertAcuityToLevel,
  getLowestExpectedAcuity,
} from '../../../domain/acuityLevels';
import { LEVEL_COUNT } from '../../../domain/screening/procedure';
import { formatAcuity } from '../../../locales/formats';
import {
  type CompletedTest,
  EYES,
  getAcuity,
} from '../../../services/api/completedTest';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { describeAcuity } from '../describeAcuity';

interface AcuityMeterProps {
  eye: Schemas['Eye'];
  acuity: number;
}

function AcuityMeter({ eye, acuity }: AcuityMeterProps): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const styles = useStyles();
  const passedLevelCount = convertAcuityToLevel(acuity);
  return (
    <View
      accessible
      role="img"
      aria-label={t('acuityLabel', {
        eye: t(`common:eye.${eye}`),
        acuity: describeAcuity(acuity),
      })}
    >
      <View style={styles.reading}>
        <EyeLabel eye={eye} />
        <AppText
          testID={`acuity-${eye}`}
          variant="headline"
          maxFontSizeMultiplier={1.5}
        >
          {formatAcuity(acuity)}
        </AppText>
      </View>
      <View style={styles.levels}>
        {Array.from({ length: LEVEL_COUNT }, (_, index) => (
          <View
            key={index}
            style={[styles.level, index < passedLevelCount && styles[eye]]}
          />
        ))}
      </View>
    </View>
  );
}

export function AcuityCard({ test }: { test: CompletedTest }): ReactElement {
  const { t } = useTranslation('result');
  return (
    <Card>
      {EYES.map(eye => (
        <AcuityMeter key={eye} eye={eye} acuity={getAcuity(test, eye)} />
      ))}
      <AppText variant="caption" isSecondary>
        {t('expectedRange', {
          age: test.ageYears,
          acuity: formatAcuity(getLowestExpectedAcuity(test.referralThreshold)),
        })}
      </AppText>
      <TestWarnings test={test} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  levels: { flexDirection: 'row', gap: 3, marginTop: spacing.xs },
  level: {
    flex: 1,
    height: 10,
    borderRadius: radius.badge,
    backgroundColor: colors.border,
  },
  R: { backgroundColor: colors.rightEye },
  L: { backgroundColor: colors.leftEye },
}));
