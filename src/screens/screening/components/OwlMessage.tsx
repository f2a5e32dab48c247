import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../components/common/AppText';
import { Mascot } from '../../../components/common/Mascot';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { illustrationColors, lightColors } from '../../../styles/colors';
import { useTheme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { useSpokenGuidance } from '../useSpokenGuidance';

const PICTURE_SIZE = 280;
const HOP_COUNT = 4;
const CONFETTI_COUNT = 18;
const CONFETTI_COLORS = [
  illustrationColors.yellow,
  illustrationColors.teal,
  lightColors.leftEye,
];
const STAR_PATH =
  'M0-9l2.8 5.6 6.2.9-4.5 4.4 1.1 6.1L0 5.1-5.6 8l1.1-6.1L-9-2.5l6.2-.9z';

interface OwlMessageProps {
  title: string;
  message: string;
  speech: string;
  coveredSide?: 'left' | 'right';
  isCelebrating?: boolean;
}

/** The owl, large enough for a child 3 m away. Reanimated skips its motion under reduce-motion. */
export function OwlMessage({
  title,
  message,
  speech,
  coveredSide,
  isCelebrating = false,
}: OwlMessageProps): ReactElement {
  const { colors } = useTheme();
  const hopOffset = useSharedValue(0);
  const burstProgress = useSharedValue(0);
  useAnnouncement(title);
  useSpokenGuidance(speech);

  useEffect(() => {
    burstProgress.set(withTiming(1, { duration: 700 }));
    hopOffset.set(
      withRepeat(
        withSequence(
          withTiming(-12, { duration: 280 }),
          withTiming(0, { duration: 320 }),
        ),
        HOP_COUNT,
      ),
    );
  }, [burstProgress, hopOffset]);

  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hopOffset.get() }],
  }));
  const burstStyle = useAnimatedStyle(() => ({
    opacity: burstProgress.get(),
    transform: [{ scale: 0.6 + 0.4 * burstProgress.get() }],
  }));

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
          <Svg
            width={PICTURE_SIZE}
            height={PICTURE_SIZE}
            viewBox="-140 -140 280 280"
          >
            <Circle r={isCelebrating ? 108 : 136} fill={colors.surface} />
            {isCelebrating && <Confetti />}
          </Svg>
        </Animated.View>
        <Animated.View style={hopStyle}>
          <Mascot size={isCelebrating ? 156 : 200} coveredSide={coveredSide} />
        </Animated.View>
      </View>
      <AppText
        role="heading"
        variant="headline"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      <AppText isSecondary align="center">
        {message}
      </AppText>
    </View>
  );
}

function Confetti(): ReactElement[] {
  return Array.from({ length: CONFETTI_COUNT }, (_, index) => {
    const angle = (index * 360) / CONFETTI_COUNT;
    const fill = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
    const transform = `rotate(${angle}) translate(0 ${index % 2 ? -120 : -129}) rotate(${index * 47})`;
    return index % 2 ? (
      <Rect
        key={index}
        x={-3}
        y={-6}
        width={6}
        height={12}
        rx={3}
        fill={fill}
        transform={transform}
      />
    ) : (
      <Path key={index} d={STAR_PATH} fill={fill} transform={transform} />
    );
  });
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  picture: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    marginBottom: spacing.sm,
  },
});
