import moment from 'moment';

import { buildVisionTest } from '../../../../test/factories/visionTest';
import { computeChartLayout, normalize, TIME_LABEL_WIDTH } from './chartLayout';

function getTime(dayIndex) {
  return moment.utc('2024-01-01').add(dayIndex, 'days').valueOf();
}

function buildTest(dayIndex, referralThreshold = 0.5) {
  return buildVisionTest({
    finishedAt: new Date(getTime(dayIndex)).toISOString(),
    referralThreshold,
  });
}

test('centres a single test', () => {
  const { timeDomain } = computeChartLayout([buildTest(0)]);

  expect(normalize(getTime(0), timeDomain)).toBe(0.5);
});

test('spaces tests by their dates, not by their order', () => {
  const { data, timeDomain } = computeChartLayout(
    [100, 10, 0].map(day => buildTest(day)),
  );

  const [first, second, third] = data.map(({ time }) =>
    normalize(time, timeDomain),
  );

  expect((second - first) / (third - first)).toBeCloseTo(0.1);
});

test('raises the referral range between the tests where the threshold changes', () => {
  const { referralSegments, timeDomain } = computeChartLayout([
    buildTest(200),
    buildTest(100),
    buildTest(0, 0.4),
  ]);

  expect(referralSegments).toEqual([
    { startTime: timeDomain[0], endTime: getTime(50), topAcuity: 0.45 },
    { startTime: getTime(50), endTime: timeDomain[1], topAcuity: 0.55 },
  ]);
});

test('labels 200 tests without overlap, including the latest', () => {
  const tests = Array.from({ length: 200 }, (_, index) =>
    buildTest(199 - index),
  );

  const { labelTimes, timeDomain } = computeChartLayout(tests);

  const positions = labelTimes.map(time => normalize(time, timeDomain));
  const distances = positions
    .slice(1)
    .map((position, index) => position - positions[index]);
  expect(labelTimes).toHaveLength(4);
  expect(labelTimes).toContain(getTime(199));
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(TIME_LABEL_WIDTH);
});
