import type { ReactElement } from 'react';
import {
  Circle,
  Fill,
  Group,
  Path,
  Rect,
  RoundedRect,
} from 'react-native-skia';

import { illustrationColors } from '../../../styles/colors';

export const CLASSROOM_WIDTH = 360;
export const CLASSROOM_HEIGHT = 200;

const palette = {
  ...illustrationColors,
  wall: '#FBF1DC',
  panel: '#CFE8E2',
  wood: '#D9A066',
  darkWood: '#B67B45',
  board: '#1F5349',
  sky: '#BFE4F7',
  leaf: '#58B368',
  coral: '#F2765E',
  indigo: '#6C6FE0',
  skin: '#F7CFAE',
  hair: '#3A2A26',
};

/** Chalk strokes on a grid of 10 by 14. */
const GLYPH_PATHS: Record<string, string> = {
  A: 'M0 14L5 0l5 14M2 9h6',
  B: 'M1 7h4a3.5 3.5 0 000-7H1v14h5a3.5 3.5 0 000-7H5',
  C: 'M10 2.5A5.6 7 0 1010 11.5',
  '1': 'M2 3l4-3v14',
  '2': 'M1 3.5C1-1 9-1 9 3.5S1 10 1 14h8',
  '3': 'M1 1.5C9-3 12 6 4 6.5c9 0 5 11-3 6',
  '4': 'M7 14V0L0 10h10',
  '5': 'M9 0H2L1 6c10-3 11 12 0 7',
  '7': 'M1 0h8L4 14',
  '+': 'M1 7h8M5 3v8',
  '-': 'M2 7h6',
  '=': 'M1 5h8M1 9.5h8',
};
const GLYPH_ADVANCE = 14;

const CHALK_LINES = [
  { text: 'ABC', x: 116, y: 36, scale: 1.9, color: palette.yellow },
  { text: '2+3=5', x: 116, y: 74, scale: 1.05, color: palette.white },
  { text: '7-4=3 1+1=2', x: 116, y: 99, scale: 0.55, color: palette.white },
];

const BUNTING_COLORS = [
  palette.coral,
  palette.yellow,
  palette.teal,
  palette.indigo,
];

function Stroke({
  path,
  color,
  width,
}: {
  path: string;
  color: string;
  width: number;
}): ReactElement {
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeWidth={width}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}

function Blackboard(): ReactElement {
  return (
    <>
      <RoundedRect
        x={100}
        y={22}
        width={178}
        height={100}
        r={6}
        color={palette.wood}
      />
      <RoundedRect
        x={105}
        y={27}
        width={168}
        height={90}
        r={3}
        color={palette.board}
      />
      <RoundedRect
        x={96}
        y={119}
        width={186}
        height={5}
        r={2}
        color={palette.darkWood}
      />
      <RoundedRect
        x={120}
        y={116}
        width={14}
        height={3}
        r={1}
        color={palette.white}
      />
      {CHALK_LINES.map(({ text, x, y, scale, color }) =>
        [...text].map(
          (glyph, index) =>
            glyph in GLYPH_PATHS && (
              <Group
                key={`${text}-${index}`}
                transform={[
                  { translate: [x + index * GLYPH_ADVANCE * scale, y] },
                  { scale },
                ]}
              >
                <Stroke path={GLYPH_PATHS[glyph]} color={color} width={1.8} />
              </Group>
            ),
        ),
      )}
      <Stroke
        path="M232 38l4 9 10 1-7 7 2 10-9-5-9 5 2-10-7-7 10-1z"
        color={palette.sky}
        width={1.8}
      />
      <Stroke
        path="M216 96q13-15 28 0-15 15-28 0zm28 0l9-7v14zm-21-2v.1"
        color={palette.paleTeal}
        width={1.5}
      />
    </>
  );
}

function Window(): ReactElement {
  return (
    <>
      <RoundedRect
        x={14}
        y={26}
        width={70}
        height={92}
        r={5}
        color={palette.white}
      />
      <Rect x={19} y={31} width={60} height={82} color={palette.sky} />
      <Circle cx={65} cy={46} r={8} color={palette.yellow} />
      <Path
        path="M25 62a5 5 0 011-10 7 7 0 0113 1 4.5 4.5 0 010 9z"
        color={palette.white}
      />
      <Path path="M19 113V97q14-16 30-3 16-20 30-8v27z" color={palette.leaf} />
      <Stroke path="M49 31v82M19 72h60" color={palette.white} width={3} />
      <RoundedRect
        x={10}
        y={116}
        width={78}
        height={5}
        r={2}
        color={palette.wood}
      />
    </>
  );
}

function Clock(): ReactElement {
  return (
    <>
      <Circle cx={322} cy={40} r={19} color={palette.coral} />
      <Circle cx={322} cy={40} r={15.5} color={palette.white} />
      <Stroke
        path="M322 27v2m0 22v2m-13-13h2m22 0h2"
        color={palette.ink}
        width={1.2}
      />
      <Stroke path="M316 36l6 4 8-7" color={palette.ink} width={1.8} />
    </>
  );
}

function Teacher(): ReactElement {
  return (
    <>
      <Stroke path="M296 124l-15-11" color={palette.indigo} width={9} />
      <Stroke path="M279 111l-21-32" color={palette.wood} width={2} />
      <Circle cx={278} cy={110} r={4.5} color={palette.skin} />
      <Path
        path="M286 184l4-54q2-14 18-14t18 14l4 54z"
        color={palette.indigo}
      />
      <Path
        path="M289 114c-5-24 3-38 19-38s24 14 19 38z"
        color={palette.hair}
      />
      <Path path="M301 116l7 9 7-9z" color={palette.white} />
      <Circle cx={308} cy={100} r={15} color={palette.skin} />
      <Path
        path="M292 98c0-20 32-20 32 0-8-1-15-5-19-10-2 5-7 9-13 10z"
        color={palette.hair}
      />
      <Stroke path="M302 100v1m12-1v1" color={palette.ink} width={3} />
      <Stroke path="M303 107q5 5 10 0" color={palette.coral} width={1.6} />
    </>
  );
}

/** A classmate, seen from behind. */
function Pupil({
  x,
  shirtColor,
}: {
  x: number;
  shirtColor: string;
}): ReactElement {
  return (
    <Group transform={[{ translateX: x }]}>
      <RoundedRect
        x={-42}
        y={172}
        width={84}
        height={40}
        r={5}
        color={palette.darkWood}
      />
      <RoundedRect
        x={-44}
        y={168}
        width={88}
        height={9}
        r={4}
        color={palette.wall}
      />
      <RoundedRect
        x={-25}
        y={176}
        width={50}
        height={60}
        r={18}
        color={shirtColor}
      />
      <RoundedRect
        x={-19}
        y={158}
        width={38}
        height={9}
        r={4.5}
        color={palette.skin}
      />
      <RoundedRect
        x={-5}
        y={168}
        width={10}
        height={12}
        r={4}
        color={palette.skin}
      />
      <Circle cx={0} cy={158} r={16} color={palette.hair} />
    </Group>
  );
}

/** A classroom from a child's desk. Its surfaces extend past the frame, so that a blur has no edge. */
export function Classroom(): ReactElement {
  return (
    <>
      <Fill color={palette.wall} />
      <Rect x={-60} y={134} width={480} height={48} color={palette.panel} />
      <Rect x={-60} y={182} width={480} height={80} color={palette.wood} />
      {Array.from({ length: 18 }, (_, index) => (
        <Path
          key={index}
          path={`M${index * 20 + 2} 0h16l-8 14z`}
          color={BUNTING_COLORS[index % BUNTING_COLORS.length]}
        />
      ))}
      <Window />
      <Blackboard />
      <Clock />
      <Teacher />
      <Pupil x={62} shirtColor={palette.coral} />
      <Pupil x={196} shirtColor={palette.teal} />
    </>
  );
}
