import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { ROOM_STEPS, RoomIllustration } from './RoomIllustration';

const STEP_DURATION_MS = 4500;

/** Plays its steps once, unless motion is reduced or the guardian selects one. */
export const SetupGuide = memo(function SetupGuideComponent(): ReactElement {
  const { t } = useTranslation('screening');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (!isPlaying || stepIndex === ROOM_STEPS.length - 1) {
      return;
    }
    const timer = setTimeout(
      () => setStepIndex(stepIndex + 1),
      STEP_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, stepIndex]);

  function selectStep(index: number): void {
    setIsPlaying(false);
    setStepIndex(index);
  }

  return (
    <Card style={styles.card}>
      <RoomIllustration step={ROOM_STEPS[stepIndex]} />
      {/* All captions are laid out, so the checklist below never moves under a finger. */}
      <View style={styles.captions}>
        {ROOM_STEPS.map((step, index) => (
          <View
            key={step}
            aria-hidden={index !== stepIndex}
            style={[
              styles.caption,
              { left: `${-100 * index}%` },
              index !== stepIndex && styles.transparent,
            ]}
          >
            <AppText role="heading" variant="heading">
              {t(`guide.${step}.title`)}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t(`guide.${step}.message`)}
            </AppText>
          </View>
        ))}
      </View>
      <View role="tablist" style={styles.tabs}>
        {ROOM_STEPS.map((step, index) => (
          <Touchable
            key={step}
            role="tab"
            aria-selected={index === stepIndex}
            aria-label={t('guide.showStep', {
              step: index + 1,
              title: t(`guide.${step}.title`),
            })}
            onPress={() => selectStep(index)}
            style={styles.tab}
          >
            <View
              style={[styles.bar, index <= stepIndex && styles.reachedBar]}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: 0 },
  captions: { flexDirection: 'row', overflow: 'hidden' },
  caption: { width: '100%', gap: 2 },
  transparent: { opacity: 0 },
  tabs: { flexDirection: 'row', gap: 6, marginTop: -spacing.lg },
  tab: { flex: 1, justifyContent: 'center' },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
}));
