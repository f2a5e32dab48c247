import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { EYES } from '../../../domain/screening/procedure';
import { formatAcuity } from '../../../locales/formats';
import {
  type CompletedTest,
  getAcuity,
} from '../../../services/api/completedTest';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

const SYMBOL_NUMBERS = [1, 2, 3, 4, 5];
const COLOR_BY_EYE = { R: 'rightEye', L: 'leftEye' } as const;

interface LevelCellProps {
  test: CompletedTest;
  eye: Schemas['Eye'];
  /** Undefined for a level that this eye did not reach. */
  result: Schemas['LevelResult'] | undefined;
}

function LevelCell({ test, eye, result }: LevelCellProps): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  if (result === undefined) {
    return <View style={styles.cell} />;
  }
  const { level, correctCount } = result;
  const isPassed = level <= getAcuity(test, eye);
  const color = isPassed ? colors[COLOR_BY_EYE[eye]] : colors.danger.foreground;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isPassed ? 'detail.passed' : 'detail.failed', {
        eye: t(`common:eye.${eye}`),
        level: formatAcuity(level),
        correctCount,
      })}
      style={styles.cell}
    >
      {SYMBOL_NUMBERS.map(number => (
        <View
          key={number}
          style={[
            styles.dot,
            { borderColor: color },
            number <= correctCount && { backgroundColor: color },
          ]}
        />
      ))}
      <AppText
        variant={isPassed ? 'caption' : 'captionStrong'}
        color={isPassed ? colors.textSecondary : color}
        maxFontSizeMultiplier={1.4}
        style={styles.count}
      >
        {correctCount}/{SYMBOL_NUMBERS.length}
      </AppText>
    </View>
  );
}

/** How many symbols each eye read correctly at each level. */
export function LevelTable({ test }: { test: CompletedTest }): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const resultsByEye = { R: test.rightLevels, L: test.leftLevels };
  const longerResults =
    test.rightLevels.length > test.leftLevels.length
      ? test.rightLevels
      : test.leftLevels;
  return (
    <>
      <View>
        <View style={styles.row}>
          <AppText
            variant="caption"
            isSecondary
            maxFontSizeMultiplier={1.4}
            style={styles.level}
          >
            {t('detail.level')}
          </AppText>
          {EYES.map(eye => (
            <AppText
              key={eye}
              variant="captionStrong"
              color={colors[COLOR_BY_EYE[eye]]}
              maxFontSizeMultiplier={1.4}
              style={layoutStyles.fill}
            >
              {t(`common:eye.${eye}`)}
            </AppText>
          ))}
        </View>
        {longerResults.map(({ level }, index) => (
          <View
            key={level}
            style={[styles.row, index % 2 === 0 && styles.stripedRow]}
          >
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={1.4}
              style={styles.level}
            >
              {formatAcuity(level)}
            </AppText>
            {EYES.map(eye => (
              <LevelCell
                key={eye}
                test={test}
                eye={eye}
                result={resultsByEye[eye][index]}
              />
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" isSecondary>
        {t('detail.answersHint')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.badge,
  },
  stripedRow: { backgroundColor: colors.inset },
  level: { width: 56 },
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 10, height: 10, borderWidth: 1.5, borderRadius: radius.full },
  count: { marginLeft: spacing.xs },
}));
