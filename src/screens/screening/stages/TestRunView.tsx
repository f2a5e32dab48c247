import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { formatDistanceM } from '../../../domain/distance';
import {
  getAnswerRowCount,
  getOptotypeGeometry,
  type PixelDensity,
  TEST_RUN_METRICS,
} from '../../../domain/optotype';
import {
  type Answer,
  getLevelAcuity,
  getStageProgress,
  LEVEL_COUNT,
  SYMBOLS_PER_LEVEL,
} from '../../../domain/screening/procedure';
import { canUndo, type ScreeningState } from '../../../domain/screening/state';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { optotypeColors } from '../../../styles/screeningColors';
import { lightTheme, ThemeContext } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { AnswerPad } from '../components/AnswerPad';
import { BlockedState } from '../components/BlockedState';
import { MuteButton } from '../components/MuteButton';
import { Optotype } from '../components/Optotype';
import { ProgressDots } from '../components/ProgressDots';
import { useSafeAreaSize } from '../useSafeAreaSize';
import { useSpokenGuidance } from '../useSpokenGuidance';

interface TestRunViewProps {
  state: ScreeningState;
  /** Null after a switch to a screen of unknown density, as on a foldable. */
  density: PixelDensity | null;
  onAnswer(answer: Answer): void;
  onUndo(): void;
  onExit(): void;
}

export function TestRunView({
  state,
  density,
  onAnswer,
  onUndo,
  onExit,
}: TestRunViewProps): ReactElement {
  const { t } = useTranslation('screening');
  const insets = useSafeAreaInsets();
  const safeAreaSize = useSafeAreaSize();
  const rowCount = density && getAnswerRowCount(safeAreaSize, density);
  const { levelIndex } = getStageProgress(state.trials, state.eye);
  const acuity = getLevelAcuity(levelIndex);
  useSpokenGuidance(t('run.question'));

  return (
    <ThemeContext value={lightTheme}>
      <StatusBar barStyle="dark-content" />
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <TestRunHeader state={state} onExit={onExit} />
        {density === null || rowCount === null ? (
          <BlockedState reason={density ? 'smallScreen' : 'displayError'} />
        ) : (
          <>
            <View style={styles.symbolArea}>
              {state.direction && (
                <Optotype
                  direction={state.direction}
                  sizePt={getOptotypeGeometry(acuity, density).sizePt}
                />
              )}
              {state.phase === 'confirming' && (
                <AppText variant="title" align="center" isSecondary>
                  {t('run.confirming')}
                </AppText>
              )}
            </View>
            <AnswerPad
              rowCount={rowCount}
              canUndo={canUndo(state)}
              onAnswer={onAnswer}
              onUndo={onUndo}
            />
          </>
        )}
      </View>
    </ThemeContext>
  );
}

function TestRunHeader({
  state: { trials, eye, check, isLastAnswerRejected },
  onExit,
}: Pick<TestRunViewProps, 'state' | 'onExit'>): ReactElement {
  const { t } = useTranslation(['screening', 'common']);
  const { levelIndex, answerCount } = getStageProgress(trials, eye);
  const progress = t('run.progress', {
    level: levelIndex,
    levelCount: LEVEL_COUNT,
    number: Math.min(answerCount + 1, SYMBOLS_PER_LEVEL),
    total: SYMBOLS_PER_LEVEL,
  });
  const rejection = isLastAnswerRejected ? t('run.rejected') : null;
  const warning =
    check.status === 'green' ? rejection : t(`prompt.${check.status}.title`);
  const distance =
    check.distanceM === null ? '–' : formatDistanceM(check.distanceM);
  useAnnouncement(warning ?? progress);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common:close')} onPress={onExit} />
      <View style={[layoutStyles.fill, styles.headerCenter]}>
        <AppText role="heading" variant="heading" allowFontScaling={false}>
          {t(`common:eye.${eye}`)}
        </AppText>
        <AppText
          variant={warning ? 'captionStrong' : 'caption'}
          isSecondary
          color={warning ? lightTheme.colors.caution.foreground : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {warning ?? t('distance', { distance })}
        </AppText>
        <ProgressDots
          dotCount={SYMBOLS_PER_LEVEL}
          currentIndex={answerCount}
          label={progress}
        />
      </View>
      <MuteButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: optotypeColors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TEST_RUN_METRICS.headerHeight,
    paddingHorizontal: spacing.xs,
  },
  headerCenter: { alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  symbolArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
