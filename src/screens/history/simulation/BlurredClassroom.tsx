import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blur, Canvas, Group, Paint } from 'react-native-skia';

import { radius } from '../../../styles/tokens';
import { Classroom, CLASSROOM_HEIGHT, CLASSROOM_WIDTH } from './Classroom';

/** In drawing units. It is illustrative, since the viewing distance is unknown. */
const SIGMA_PER_ARCMINUTE = 0.9;

/**
 * An eye resolves 1/acuity arcminutes. Gaussian blurs add in quadrature, so the
 * one arcminute of the viewer's own eye is subtracted that way.
 */
function getBlurSigma(acuity: number): number {
  return SIGMA_PER_ARCMINUTE * Math.sqrt(1 / acuity ** 2 - 1);
}

interface BlurredClassroomProps {
  acuity: number;
  label: string;
}

export function BlurredClassroom({
  acuity,
  label,
}: BlurredClassroomProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <Canvas style={styles.canvas}>
        <Group transform={[{ scale: width / CLASSROOM_WIDTH }]}>
          <Group
            layer={
              <Paint>
                <Blur blur={getBlurSigma(acuity)} mode="clamp" />
              </Paint>
            }
          >
            <Classroom />
          </Group>
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: CLASSROOM_WIDTH / CLASSROOM_HEIGHT,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  canvas: { flex: 1 },
});
