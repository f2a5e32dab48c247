import {
  addCalibrationSample,
  isCalibrationExpired,
  validateCalibration,
} from './distanceCalibration';

const frame = { width: 1080, height: 1920, focalLengthPx: 1500 };

test('a steady sample extends the series', () => {
  expect(addCalibrationSample([26, 26.4], 25.8)).toEqual([26, 26.4, 25.8]);
});

test('a move starts a new series', () => {
  expect(addCalibrationSample([26, 26.4], 30)).toEqual([30]);
});

test.each([
  [0.74, 'tooFar'],
  [0.76, 'plausible'],
  [1.32, 'plausible'],
  [1.34, 'tooClose'],
])('a measurement of %s times the formula is %s', (ratio, expectedVerdict) => {
  expect(validateCalibration(26 * ratio, frame, 6)).toBe(expectedVerdict);
});

test.each([
  [8, 'tooFar'],
  [40, 'plausible'],
  [120, 'tooClose'],
])('without a focal length, %s px is %s', (ipdPx, expectedVerdict) => {
  expect(validateCalibration(ipdPx, { ...frame, focalLengthPx: null }, 6)).toBe(
    expectedVerdict,
  );
});

test.each([
  ['2028-01-09T00:00:00Z', false],
  ['2028-01-10T00:00:00Z', true],
])('a calibration of 10 January 2027 is expired at %s: %s', (now, expected) => {
  const calibration = {
    ipdPx: 26,
    frameSize: { width: 1080, height: 1920 },
    measuredAt: '2027-01-10T00:00:00Z',
  };

  expect(isCalibrationExpired(calibration, Date.parse(now))).toBe(expected);
});
