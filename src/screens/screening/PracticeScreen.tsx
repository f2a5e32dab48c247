import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Mascot } from '../../components/common/Mascot';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { type Direction, getAnswerRowCount } from '../../domain/optotype';
import { BLANK_DURATION_MS } from '../../domain/screening/answers';
import type { Answer } from '../../domain/screening/procedure';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../routes/routeParams';
import { useDevice } from '../../services/device/DeviceContext';
import { practiceCompleted } from '../../shared/redux/guidanceSlice';
import { useAppDispatch } from '../../shared/redux/hooks';
import { lightColors } from '../../styles/colors';
import { optotypeColors } from '../../styles/screeningColors';
import { radius, spacing } from '../../styles/tokens';
import { AnswerPad } from './components/AnswerPad';
import { CannotFinishCard } from './components/CannotFinishCard';
import { MuteButton } from './components/MuteButton';
import { Optotype } from './components/Optotype';
import { OwlMessage } from './components/OwlMessage';
import { ProgressDots } from './components/ProgressDots';
import { useDisplayMetrics } from './useDisplayMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';
import { useSpokenGuidance } from './useSpokenGuidance';

/** Up and down come first, since young children confuse left and right. */
const PRACTICE_DIRECTIONS: Direction[] = ['up', 'down', 'right', 'left'];
const MISS_COUNT_FOR_ADVICE = 3;
const SYMBOL_SIZE_PT = 100;

/** An unscored round at arm's length. Unlike the test, it says whether an answer is right. */
export function PracticeScreen({
  navigation,
  route,
}: ScreenProps<'Practice'>): ReactElement {
  const { childId } = route.params;
  const { t } = useTranslation('screening');
  const dispatch = useAppDispatch();
  const { feedback } = useDevice();
  const safeAreaSize = useSafeAreaSize();
  const { density } = useDisplayMetrics();
  // The buttons are where the test will have them.
  const rowCount = (density && getAnswerRowCount(safeAreaSize, density)) ?? 3;
  const [symbolIndex, setSymbolIndex] = useState(0);
  const [missCount, setMissCount] = useState(0);
  const [isBlank, setIsBlank] = useState(false);
  const isFinished = symbolIndex === PRACTICE_DIRECTIONS.length;

  useEffect(() => {
    if (!isBlank) {
      return;
    }
    const timer = setTimeout(() => setIsBlank(false), BLANK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isBlank]);

  useEffect(() => {
    if (isFinished) {
      dispatch(practiceCompleted(childId));
    }
  }, [childId, dispatch, isFinished]);

  function handleAnswer(answer: Answer): void {
    if (isBlank) {
      return;
    }
    feedback.triggerHaptic();
    setIsBlank(true);
    if (answer === PRACTICE_DIRECTIONS[symbolIndex]) {
      setSymbolIndex(symbolIndex + 1);
      setMissCount(0);
    } else {
      setMissCount(missCount + 1);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('practice.title')} action={<MuteButton />} />
      }
      footer={
        isFinished ? (
          <Button label={t('practice.finish')} onPress={navigation.goBack} />
        ) : (
          <View style={styles.pad}>
            <AnswerPad rowCount={rowCount} onAnswer={handleAnswer} />
          </View>
        )
      }
    >
      <ScrollContent>
        {isFinished ? (
          <OwlMessage
            isCelebrating
            title={t('practice.doneTitle')}
            message={t('practice.doneMessage')}
            speech={t('practice.doneTitle')}
          />
        ) : (
          <PracticeQuestion
            symbolIndex={symbolIndex}
            hasMissed={missCount > 0}
            isBlank={isBlank}
          />
        )}
        {missCount >= MISS_COUNT_FOR_ADVICE && (
          <CannotFinishCard childId={childId} />
        )}
      </ScrollContent>
    </Screen>
  );
}

interface PracticeQuestionProps {
  symbolIndex: number;
  hasMissed: boolean;
  isBlank: boolean;
}

function PracticeQuestion({
  symbolIndex,
  hasMissed,
  isBlank,
}: PracticeQuestionProps): ReactElement {
  const { t } = useTranslation('screening');
  const direction = PRACTICE_DIRECTIONS[symbolIndex];
  const isFirst = symbolIndex === 0;
  const question = t(isFirst ? 'practice.question' : 'practice.correct');
  const prompt = hasMissed ? t('practice.retry') : question;
  useAnnouncement(prompt);
  useSpokenGuidance(isBlank ? null : prompt);
  return (
    <>
      <Card style={layoutStyles.grow}>
        <View style={layoutStyles.row}>
          <Mascot size={44} />
          <AppText role="heading" variant="heading" style={layoutStyles.fill}>
            {prompt}
          </AppText>
        </View>
        <View style={styles.symbolArea}>
          {!isBlank && (
            <Optotype direction={direction} sizePt={SYMBOL_SIZE_PT} />
          )}
          {!isBlank && (isFirst || hasMissed) && (
            <Icon
              name={`hand-pointing-${direction}`}
              size={72}
              color={lightColors.primary}
            />
          )}
        </View>
        <ProgressDots
          dotCount={PRACTICE_DIRECTIONS.length}
          currentIndex={symbolIndex}
          label={t('practice.progress', {
            number: symbolIndex + 1,
            total: PRACTICE_DIRECTIONS.length,
          })}
        />
      </Card>
      <AppText variant="caption" isSecondary align="center">
        {t('practice.instruction')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // The pad brings its own gutters.
  pad: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  symbolArea: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    minHeight: SYMBOL_SIZE_PT + spacing.xxl,
    borderRadius: radius.control,
    backgroundColor: optotypeColors.background,
  },
});
