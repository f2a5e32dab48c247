import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Line, Path, Rect, Text } from 'react-native-svg';

import { getOptotypePath } from '../../../domain/optotype';
import { illustrationColors } from '../../../styles/colors';
import { fonts } from '../../../styles/tokens';

/** Every drawing uses these coordinates, so that they stack as layers. */
export const ROOM_SIZE = { width: 326, height: 190 };

const palette = {
  ...illustrationColors,
  wall: '#F1F8F6',
  skirting: '#BFE2DC',
  sky: '#FFF2CC',
  wood: '#C08F5C',
  darkWood: '#A3754A',
  skin: '#F6CFAE',
  shadedSkin: '#EDB88F',
  cheek: '#F5A98F',
  hair: '#2B2320',
  denim: '#33506B',
  shadow: 'rgba(11, 90, 84, 0.14)',
};

const LIMB = {
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

export function RoomDrawing(): ReactElement {
  return (
    <G>
      <Rect width={326} height={190} fill={palette.wall} />
      <Rect y={140} width={326} height={50} fill={palette.paleTeal} />
      <Rect y={137} width={326} height={4} fill={palette.skirting} />
      <Rect x={150} y={14} width={64} height={52} rx={7} fill={palette.white} />
      <Rect x={154} y={18} width={56} height={44} rx={4} fill={palette.sky} />
      <Circle cx={197} cy={29} r={7} fill={palette.yellow} />
      <Path d="M182 18v44M154 41h56" stroke={palette.white} strokeWidth={3} />
      <Path
        d="M309 124c-9-5-11-15-9-22 7 3 10 12 9 22zM310 124c-1-12 2-24 9-29 3 10 0 22-9 29z"
        fill={palette.teal}
      />
      <Path d="M301 123h18l-3 20h-12z" fill={palette.wood} />
      <Ellipse cx={92} cy={152} rx={29} ry={4} fill={palette.shadow} />
      <Path
        d="M76 104l-3 47M108 104l3 47M75 131h34"
        stroke={palette.darkWood}
        strokeWidth={4}
        {...LIMB}
      />
      <Rect x={67} y={99} width={50} height={7} rx={3.5} fill={palette.wood} />
    </G>
  );
}

export function PhoneDrawing(): ReactElement {
  return (
    <G>
      <Path d="M84 78L74 99h12z" fill={palette.teal} />
      <Rect x={81} y={61} width={22} height={38} rx={5} fill={palette.ink} />
      <Rect
        x={83.5}
        y={66}
        width={17}
        height={30}
        rx={2.5}
        fill={palette.white}
      />
      <Circle cx={92} cy={63.6} r={1} fill={palette.paleTeal} />
      <Path
        d={getOptotypePath('right', 11)}
        transform="translate(86.5 74)"
        fill={palette.ink}
      />
    </G>
  );
}

export function SightLineDrawing({ endX }: { endX: number }): ReactElement {
  return (
    <Line
      x1={110}
      y1={79}
      x2={endX}
      y2={79}
      stroke={palette.teal}
      strokeWidth={2}
      strokeDasharray="1 7"
      strokeLinecap="round"
    />
  );
}

export function TapeDrawing(): ReactElement {
  return (
    <G>
      <Path
        d="M92 164v12M92 170h180M272 164v12"
        stroke={palette.darkTeal}
        strokeWidth={2}
        {...LIMB}
      />
      <Rect
        x={156}
        y={158}
        width={52}
        height={24}
        rx={12}
        fill={palette.darkTeal}
      />
      <Text
        x={182}
        y={175}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={14}
        fill={palette.white}
      >
        3 m
      </Text>
    </G>
  );
}

export function ChildDrawing({
  isEyeCovered,
}: {
  isEyeCovered: boolean;
}): ReactElement {
  return (
    <G transform="translate(272 0)">
      <Ellipse cy={153} rx={19} ry={4} fill={palette.shadow} />
      <Path
        d="M-6 126v22M6 126v22"
        stroke={palette.denim}
        strokeWidth={9}
        {...LIMB}
      />
      <Path
        d="M-6 151h-5M6 151h5"
        stroke={palette.ink}
        strokeWidth={5}
        {...LIMB}
      />
      <Rect
        x={-14}
        y={93}
        width={28}
        height={37}
        rx={11}
        fill={palette.yellow}
      />
      <Path
        d="M-11 100l-8 16"
        stroke={palette.yellow}
        strokeWidth={8}
        {...LIMB}
      />
      <Circle cx={-20.5} cy={120} r={4} fill={palette.skin} />
      <Circle cy={78} r={17} fill={palette.skin} />
      <Path
        d="M-18 79c-3-15 6-21 18-21s21 6 18 21c-3-5-5-8-6-11-6 3-16 4-24 2-2 3-4 6-6 9z"
        fill={palette.hair}
      />
      <Circle cx={-6.5} cy={79} r={2} fill={palette.hair} />
      <Circle cx={6.5} cy={79} r={2} fill={palette.hair} />
      <Circle cx={-10.5} cy={85} r={2.6} fill={palette.cheek} />
      <Path
        d="M-4 87q3.5 3.5 7 0"
        stroke={palette.hair}
        strokeWidth={1.6}
        {...LIMB}
      />
      <Path
        d={isEyeCovered ? 'M11 101l12-4-9-11' : 'M11 100l8 16'}
        stroke={palette.yellow}
        strokeWidth={8}
        {...LIMB}
      />
      {isEyeCovered ? (
        <Circle cx={8} cy={80} r={6.8} fill={palette.shadedSkin} />
      ) : (
        <Circle cx={20.5} cy={120} r={4} fill={palette.skin} />
      )}
    </G>
  );
}

export function GuardianDrawing(): ReactElement {
  return (
    <G transform="translate(36 0)">
      <Ellipse cy={155} rx={22} ry={4} fill={palette.shadow} />
      <Path
        d="M-7 102v47M7 102v47"
        stroke={palette.denim}
        strokeWidth={11}
        {...LIMB}
      />
      <Path
        d="M-9 153h7M6 153h8"
        stroke={palette.ink}
        strokeWidth={5}
        {...LIMB}
      />
      <Circle cx={-13} cy={22} r={7} fill={palette.hair} />
      <Rect
        x={-4}
        y={42}
        width={9}
        height={12}
        rx={4}
        fill={palette.shadedSkin}
      />
      <Rect x={-16} y={50} width={32} height={58} rx={12} fill={palette.teal} />
      <Circle cx={1} cy={33} r={14} fill={palette.skin} />
      <Path
        d="M-12 40c-6-14 2-23 13-23 9 0 14 5 15 12-7 0-12-2-15-5-1 7-6 12-13 16z"
        fill={palette.hair}
      />
      <Circle cx={8} cy={33} r={1.7} fill={palette.hair} />
      <Path
        d="M5 39.5q3 2.5 6 0"
        stroke={palette.hair}
        strokeWidth={1.5}
        {...LIMB}
      />
      <Path
        d="M3 61l12 22 19 3"
        stroke={palette.darkTeal}
        strokeWidth={9}
        {...LIMB}
      />
      <Circle cx={40} cy={87} r={4.5} fill={palette.skin} />
    </G>
  );
}
