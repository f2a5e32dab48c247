import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import {
  type AnswerRowCount,
  TEST_RUN_METRICS,
} from '../../../domain/optotype';
import type { Answer } from '../../../domain/screening/procedure';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

/** The buttons have a fixed height, which leaves the symbol its true size. */
const MAX_FONT_SCALE = 1.2;

const LAYOUTS: Record<AnswerRowCount, (Answer | 'undo' | null)[][]> = {
  3: [
    [null, 'up', null],
    ['left', 'unsure', 'right'],
    ['undo', 'down', null],
  ],
  2: [
    ['undo', 'up', 'unsure'],
    ['left', 'down', 'right'],
  ],
};

interface AnswerPadProps {
  rowCount: AnswerRowCount;
  onAnswer(answer: Answer): void;
  /** Omitted where there is no Undo. */
  onUndo?(): void;
  canUndo?: boolean;
}

/**
 * Left and right are the screen's, which are also the child's. A guardian who
 * faces the child sees them reversed, so the labels say whose they are.
 */
export const AnswerPad = memo(function AnswerPadComponent({
  rowCount,
  onAnswer,
  onUndo,
  canUndo = false,
}: AnswerPadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pad}>
      {LAYOUTS[rowCount].map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cell === 'undo'
                ? onUndo && <UndoButton isEnabled={canUndo} onPress={onUndo} />
                : cell && <AnswerButton answer={cell} onAnswer={onAnswer} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const AnswerButton = memo(function AnswerButtonComponent({
  answer,
  onAnswer,
}: {
  answer: Answer;
  onAnswer(answer: Answer): void;
}): ReactElement {
  const { t } = useTranslation('screening');
  const { colors } = useTheme();
  const styles = useStyles();
  const isArrow = answer !== 'unsure';
  return (
    <Touchable
      aria-label={t(`run.answer.${answer}`)}
      onPress={() => onAnswer(answer)}
      style={[styles.button, isArrow ? styles.arrow : styles.unsure]}
    >
      {isArrow && <Icon name={`arrow-${answer}-bold`} size={32} />}
      <AppText
        variant={isArrow ? 'captionStrong' : 'bodyStrong'}
        color={isArrow ? colors.primary : colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`run.answer.${answer}`)}
      </AppText>
    </Touchable>
  );
});

function UndoButton({
  isEnabled,
  onPress,
}: {
  isEnabled: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('screening');
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isEnabled ? colors.text : colors.controlBorder;
  return (
    <Touchable
      aria-label={t('run.undo')}
      disabled={!isEnabled}
      onPress={onPress}
      style={[styles.button, styles.undo]}
    >
      <Icon name="undo" size={20} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('run.undo')}
      </AppText>
    </Touchable>
  );
}

const { answerButtonHeight, answerButtonGap } = TEST_RUN_METRICS;

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
  },
  row: {
    flexDirection: 'row',
    gap: answerButtonGap,
    marginBottom: answerButtonGap,
  },
  cell: { flex: 1, height: answerButtonHeight },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  arrow: { backgroundColor: colors.tint },
  unsure: { borderWidth: 1, borderColor: colors.controlBorder },
  undo: { flexDirection: 'row', gap: spacing.xs },
}));
