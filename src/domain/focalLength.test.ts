import { calculateFocalLengthPx, isPlausibleFocalLength } from './focalLength';

// 1 µm pixels behind a 3 mm lens: 3000 px at the sensor's resolution.
const sensor = {
  focalLengthMm: 3,
  sensorWidthMm: 4.032,
  pixelArrayWidth: 4032,
  activeArrayWidth: 4000,
  activeArrayHeight: 3000,
};

test.each([
  ['the full active array', 3000, 4000, 3000],
  ['a 4:3 frame', 1440, 1920, 1440],
  ['a 16:9 frame, cropped on its short side', 1080, 1920, 1440],
  ['a 16:9 frame in landscape', 1920, 1080, 1440],
  ['a square frame, cropped on its long side', 1500, 1500, 1500],
])('scales the focal length to %s', (_, width, height, expectedPx) => {
  expect(calculateFocalLengthPx(sensor, { width, height })).toBeCloseTo(
    expectedPx,
  );
});

test.each([
  [1400, true],
  [3, false],
  [3000, false],
  [0, false],
  [Infinity, false],
  [NaN, false],
])('%p px in a 1080x1920 frame is plausible: %p', (focalLengthPx, expected) => {
  expect(
    isPlausibleFocalLength(focalLengthPx, { width: 1080, height: 1920 }),
  ).toBe(expected);
});
