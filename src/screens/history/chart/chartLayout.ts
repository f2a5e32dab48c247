import moment from 'moment';

import type { CompletedTest } from '../../../services/api/completedTest';

export type ChartDatum = {
  time: number;
  rightAcuity: number;
  leftAcuity: number;
  referralThreshold: number;
};

export interface ReferralSegment {
  startTime: number;
  endTime: number;
  topAcuity: number;
}

export interface ChartLayout {
  /** Oldest first. */
  data: ChartDatum[];
  timeDomain: [number, number];
  referralSegments: ReferralSegment[];
  /** Times of the tests that get an axis label. */
  labelTimes: number[];
}

export const ACUITY_DOMAIN: [number, number] = [0, 1.1];
export const ACUITY_TICKS = [0.2, 0.4, 0.6, 0.8, 1];

/** The width of a time label, as a fraction of the axis. */
export const TIME_LABEL_WIDTH = 0.25;
const TIME_PADDING = 0.14;
/** The range ends half a level above the threshold, so that no point lies on its edge. */
const HALF_LEVEL = 0.05;

/** Returns where `value` lies in `domain`, from 0 to 1. */
export function normalize(
  value: number,
  [start, end]: [number, number],
): number {
  return (value - start) / (end - start);
}

function getTimeDomain(data: ChartDatum[]): [number, number] {
  const firstTime = data[0].time;
  const lastTime = data[data.length - 1].time;
  // A single test has no span, and any padding centres it.
  const padding = (lastTime - firstTime) * TIME_PADDING || 1;
  return [firstTime - padding, lastTime + padding];
}

/** The threshold rises with age. The range steps midway between the tests on either side. */
function getReferralSegments(
  data: ChartDatum[],
  [domainStart, domainEnd]: [number, number],
): ReferralSegment[] {
  const steps = data.flatMap(({ time, referralThreshold }, index) => {
    const previous: ChartDatum | undefined = data[index - 1];
    if (previous?.referralThreshold === referralThreshold) {
      return [];
    }
    const startTime = previous ? (previous.time + time) / 2 : domainStart;
    return { startTime, topAcuity: referralThreshold + HALF_LEVEL };
  });
  return steps.map((step, index) => ({
    ...step,
    endTime: steps[index + 1]?.startTime ?? domainEnd,
  }));
}

/** Labels the latest test, then each earlier one whose label does not overlap. */
function getLabelTimes(data: ChartDatum[], domain: [number, number]): number[] {
  const labelTimes: number[] = [];
  let nextPosition = Infinity;
  for (const { time } of [...data].reverse()) {
    const position = normalize(time, domain);
    if (nextPosition - position >= TIME_LABEL_WIDTH) {
      labelTimes.unshift(time);
      nextPosition = position;
    }
  }
  return labelTimes;
}

/** `tests` holds at least one test, newest first. */
export function computeChartLayout(tests: CompletedTest[]): ChartLayout {
  const data = tests
    .map(({ finishedAt, rightAcuity, leftAcuity, referralThreshold }) => ({
      time: moment(finishedAt).valueOf(),
      rightAcuity,
      leftAcuity,
      referralThreshold,
    }))
    .reverse();
  const timeDomain = getTimeDomain(data);
  return {
    data,
    timeDomain,
    referralSegments: getReferralSegments(data, timeDomain),
    labelTimes: getLabelTimes(data, timeDomain),
  };
}
