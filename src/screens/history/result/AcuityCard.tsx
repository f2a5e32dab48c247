import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EyeLabel } from '../../../components/common/EyeLabel';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { TestWarnings } from '../../../components/common/TestWarnings';
import {
  convertAcuityToLevel,
  getLowestExpectedAcuity,
} from '../../../domain/acuityLevels';
import { EYES, LEVEL_COUNT } from '../../../domain/screening/procedure';
import { formatAcuity } from '../../../locales/formats';
import {
  type CompletedTest,
  getAcuity,
} from '../../../services/api/completedTest';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { describeAcuity } from '../describeAcuity';

interface AcuityMeterProps {
  eye: Schemas['Eye'];
  acuity: number;
  lowestExpectedAcuity: number;
}

function AcuityMeter({
  eye,
  acuity,
  lowestExpectedAcuity,
}: AcuityMeterProps): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const styles = useStyles();
  const passedLevelCount = convertAcuityToLevel(acuity);
  const markedIndex = convertAcuityToLevel(lowestExpectedAcuity) - 1;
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
          >
            {index === markedIndex && (
              <View style={[styles.marker, styles.levelMarker]} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export function AcuityCard({ test }: { test: CompletedTest }): ReactElement {
  const { t } = useTranslation('result');
  const styles = useStyles();
  const lowestExpectedAcuity = getLowestExpectedAcuity(test.referralThreshold);
  return (
    <Card>
      {EYES.map(eye => (
        <AcuityMeter
          key={eye}
          eye={eye}
          acuity={getAcuity(test, eye)}
          lowestExpectedAcuity={lowestExpectedAcuity}
        />
      ))}
      <View style={[layoutStyles.row, styles.legend]}>
        <View style={styles.marker} />
        <AppText variant="caption" isSecondary style={layoutStyles.fill}>
          {t('expectedRange', {
            age: test.ageYears,
            acuity: formatAcuity(lowestExpectedAcuity),
          })}
        </AppText>
      </View>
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
  /** A triangle that points up at the lowest expected level. */
  marker: {
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderBottomWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
    borderBottomColor: colors.textSecondary,
  },
  levelMarker: { position: 'absolute', top: 13, alignSelf: 'center' },
  legend: { marginTop: spacing.xs },
  R: { backgroundColor: colors.rightEye },
  L: { backgroundColor: colors.leftEye },
}));
