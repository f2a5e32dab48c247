import { Fragment, type ReactElement } from 'react';
import { DashPathEffect, Path, Rect } from 'react-native-skia';
import {
  CartesianChart,
  Line,
  type PointsArray,
  Scatter,
} from 'victory-native';

import { useTheme } from '../../../styles/theme';
import { ACUITY_DOMAIN, ACUITY_TICKS, type ChartLayout } from './chartLayout';

const Y_KEYS = ['rightAcuity', 'leftAcuity'] as const;
/** Beyond this count markers would hide the lines, so only the latest test has them. */
const MAX_MARKER_COUNT = 16;
/** The diamond is the larger marker, so it shows behind the circle when the eyes are equal. */
const DIAMOND_RADIUS = 8.5;
const CIRCLE_RADIUS = 4;

function selectMarkedPoints(points: PointsArray): PointsArray {
  return points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
}

/** Victory's `Scatter` has no diamond. */
function buildDiamondPath(points: PointsArray): string {
  const r = DIAMOND_RADIUS;
  return points
    .map(({ x, y }) => `M${x - r} ${y}l${r} ${-r} ${r} ${r} ${-r} ${r}z`)
    .join('');
}

/** The plot area alone. `AcuityChart` draws its labels as native text. */
export function AcuityPlot({ layout }: { layout: ChartLayout }): ReactElement {
  const { colors } = useTheme();
  const lineWidth = layout.data.length > MAX_MARKER_COUNT ? 1.5 : 2.5;
  return (
    <CartesianChart
      data={layout.data}
      xKey="time"
      yKeys={Y_KEYS}
      domain={{ x: layout.timeDomain, y: ACUITY_DOMAIN }}
      xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
      yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
    >
      {({ points, xScale, yScale, chartBounds }) => (
        <>
          {layout.referralSegments.map(({ startTime, endTime, topAcuity }) => {
            const top = {
              x: xScale(startTime),
              y: yScale(topAcuity),
              width: xScale(endTime) - xScale(startTime),
            };
            return (
              <Fragment key={startTime}>
                <Rect
                  {...top}
                  height={chartBounds.bottom - top.y}
                  color={colors.danger.background}
                  antiAlias={false}
                />
                <Rect {...top} height={1} color={colors.danger.foreground} />
              </Fragment>
            );
          })}
          {ACUITY_TICKS.map(acuity => (
            <Rect
              key={acuity}
              x={chartBounds.left}
              y={yScale(acuity) - 0.5}
              width={chartBounds.right - chartBounds.left}
              height={1}
              color={colors.text}
              opacity={0.1}
            />
          ))}
          <Line
            points={points.rightAcuity}
            color={colors.rightEye}
            strokeWidth={lineWidth}
            strokeJoin="round"
          />
          <Line
            points={points.leftAcuity}
            color={colors.leftEye}
            strokeWidth={lineWidth}
            strokeJoin="round"
          >
            <DashPathEffect intervals={[6, 5]} />
          </Line>
          <Path
            path={buildDiamondPath(selectMarkedPoints(points.leftAcuity))}
            color={colors.leftEye}
          />
          <Scatter
            points={selectMarkedPoints(points.rightAcuity)}
            radius={CIRCLE_RADIUS + 1.25}
            color={colors.surface}
          />
          <Scatter
            points={selectMarkedPoints(points.rightAcuity)}
            radius={CIRCLE_RADIUS}
            color={colors.rightEye}
          />
        </>
      )}
    </CartesianChart>
  );
}
