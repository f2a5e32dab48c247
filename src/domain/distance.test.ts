import fc from 'fast-check';

import {
  computeDistanceM,
  formatDistanceM,
  getAssumedIpdMm,
  getFocalLengthPx,
  isDistanceInRange,
  smoothDistanceM,
} from './distance';

const frame = { width: 1080, height: 1920, focalLengthPx: 1500 };
const calibration = {
  ipdPx: 28,
  frameSize: { width: 1080, height: 1920 },
  measuredAt: '2027-01-10T00:00:00Z',
};
const formulaModel = { ageYears: 6, calibration: null };
const calibratedModel = { ageYears: 6, calibration };

test.each([
  [3, 48],
  [4, 48],
  [5, 52],
  [8, 52],
  [9, 56],
  [12, 56],
])('the assumed IPD at age %s is %s mm', (ageYears, expectedMm) => {
  expect(getAssumedIpdMm(ageYears)).toBe(expectedMm);
});

describe('computeDistanceM', () => {
  test('is focal length x assumed IPD / measured IPD', () => {
    expect(computeDistanceM(26, frame, formulaModel)).toBe(3);
  });

  test('prefers the calibration to the formula', () => {
    expect(computeDistanceM(42, frame, calibratedModel)).toBe(2);
  });

  test('ignores a calibration made at another frame size', () => {
    const smallFrame = { width: 720, height: 1280, focalLengthPx: 1000 };

    expect(computeDistanceM(26, smallFrame, calibratedModel)).toBe(2);
  });

  test('is null with neither a focal length nor a calibration', () => {
    expect(
      computeDistanceM(26, { ...frame, focalLengthPx: null }, formulaModel),
    ).toBeNull();
  });
});

test('a calibration implies a focal length where the device reports none', () => {
  expect(
    getFocalLengthPx({ ...frame, focalLengthPx: null }, calibratedModel),
  ).toBeCloseTo((3000 * 28) / 52);
});

describe('smoothDistanceM', () => {
  test('absorbs one noisy reading', () => {
    expect(smoothDistanceM([2.95, 3, 2.75])).toBe(2.95);
  });

  test('follows a large move at once', () => {
    expect(smoothDistanceM([3, 3, 2.2])).toBe(2.2);
  });
});

test.each([
  [2.79, false],
  [2.8, true],
  [3.2, true],
  [3.21, false],
])('%s m is in range: %s', (distanceM, expected) => {
  expect(isDistanceInRange(distanceM)).toBe(expected);
});

test('the readout is in range exactly when the distance is', () => {
  fc.assert(
    fc.property(fc.integer({ min: 260, max: 340 }), distanceCm => {
      const distanceM = distanceCm / 100;

      expect(isDistanceInRange(Number(formatDistanceM(distanceM)))).toBe(
        isDistanceInRange(distanceM),
      );
    }),
  );
});
