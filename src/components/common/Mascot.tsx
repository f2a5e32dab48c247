import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as palette } from '../../styles/colors';

const BODY_PATH =
  'M22 10l20 14a52 52 0 0136 0l20-14 2 28c6 9 9 20 9 32 0 30-21 48-49 48S11 100 11 70c0-12 3-23 9-32z';
const LOWERED_WING_PATH = 'M14 72c-8 16-2 32 12 38 4-14 2-28-12-38z';
const RAISED_WING_PATH =
  'M12 92C4 66 18 34 42 36c18 2 22 24 10 38-8 10-22 20-40 18z';
const MIRROR_TRANSFORM = 'translate(120 0) scale(-1 1)';

interface MascotProps {
  size: number;
  /** The side of the picture, as the viewer sees it, on which a wing covers the eye. */
  coveredSide?: 'left' | 'right';
}

export function Mascot({ size, coveredSide }: MascotProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 124">
        <Path d={BODY_PATH} fill={palette.teal} />
        <Ellipse cx={60} cy={96} rx={27} ry={20} fill={palette.paleTeal} />
        {[40, 80].map(x => (
          <G key={x}>
            <Circle cx={x} cy={54} r={20} fill={palette.white} />
            <Circle cx={x} cy={55} r={10.5} fill={palette.ink} />
            <Circle cx={x + 4} cy={51} r={3.6} fill={palette.white} />
          </G>
        ))}
        <Path
          d="M53 68h14l-7 12z"
          fill={palette.yellow}
          stroke={palette.yellow}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {(['left', 'right'] as const).map(side => (
          <G
            key={side}
            transform={side === 'right' ? MIRROR_TRANSFORM : undefined}
          >
            <Path
              d={side === coveredSide ? RAISED_WING_PATH : LOWERED_WING_PATH}
              fill={palette.darkTeal}
            />
            <Rect
              x={42}
              y={115}
              width={13}
              height={7}
              rx={3.5}
              fill={palette.yellow}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
