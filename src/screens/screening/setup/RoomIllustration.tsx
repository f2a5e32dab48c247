import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { radius } from '../../../styles/tokens';
import {
  ChildDrawing,
  GuardianDrawing,
  PhoneDrawing,
  ROOM_SIZE,
  RoomDrawing,
  SightLineDrawing,
  TapeDrawing,
} from './roomDrawings';

export const ROOM_STEPS = ['phone', 'child', 'guardian'] as const;
export type RoomStep = (typeof ROOM_STEPS)[number];

const TRANSITION_DURATION_MS = 900;

/** The test's arrangement, built up to `step`. Reanimated skips its motion under reduce-motion. */
export function RoomIllustration({ step }: { step: RoomStep }): ReactElement {
  const isChildInPosition = step !== 'phone';
  const isGuardianInPosition = step === 'guardian';
  return (
    <View aria-hidden style={styles.room}>
      <Layer isInPosition startOpacity={1}>
        <RoomDrawing />
      </Layer>
      <Layer isInPosition>
        <SightLineDrawing endX={140} />
      </Layer>
      <Layer isInPosition={isChildInPosition}>
        <SightLineDrawing endX={248} />
      </Layer>
      <Layer isInPosition startYPercent={-22}>
        <PhoneDrawing />
      </Layer>
      <Layer isInPosition={isChildInPosition}>
        <TapeDrawing />
      </Layer>
      <Layer
        isInPosition={isChildInPosition}
        startXPercent={-34}
        startOpacity={1}
      >
        <ChildDrawing isEyeCovered={isGuardianInPosition} />
      </Layer>
      <Layer isInPosition={isGuardianInPosition} startXPercent={-20}>
        <GuardianDrawing />
      </Layer>
    </View>
  );
}

interface LayerProps {
  /** False holds the layer at its start offset and opacity. */
  isInPosition: boolean;
  startXPercent?: number;
  startYPercent?: number;
  startOpacity?: number;
  children: ReactNode;
}

function Layer({
  isInPosition,
  startXPercent = 0,
  startYPercent = 0,
  startOpacity = 0,
  children,
}: LayerProps): ReactElement {
  const remaining = useSharedValue(1);
  useEffect(() => {
    remaining.set(
      withTiming(isInPosition ? 0 : 1, { duration: TRANSITION_DURATION_MS }),
    );
  }, [isInPosition, remaining]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - remaining.get() * (1 - startOpacity),
    transform: [
      { translateX: `${remaining.get() * startXPercent}%` as const },
      { translateY: `${remaining.get() * startYPercent}%` as const },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ROOM_SIZE.width} ${ROOM_SIZE.height}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: {
    width: '100%',
    aspectRatio: ROOM_SIZE.width / ROOM_SIZE.height,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
});
