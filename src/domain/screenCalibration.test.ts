import {
  adjustPixelsPerInch,
  convertMmToPoints,
  isFarFromReportedDensity,
  resolvePixelDensity,
} from './screenCalibration';

const display = { pixelsPerInch: 460, pixelsPerPoint: 3, shortSidePx: 1170 };

describe('resolvePixelDensity', () => {
  test("uses the device's density without a calibration", () => {
    expect(resolvePixelDensity(display, null)).toEqual({
      pixelsPerInch: 460,
      pixelsPerPoint: 3,
      isCalibrated: false,
    });
  });

  test('prefers a calibration', () => {
    expect(
      resolvePixelDensity(display, { pixelsPerInch: 420, shortSidePx: 1170 }),
    ).toMatchObject({ pixelsPerInch: 420, isCalibrated: true });
  });

  test('ignores a calibration made at another resolution', () => {
    expect(
      resolvePixelDensity(display, { pixelsPerInch: 560, shortSidePx: 1440 }),
    ).toMatchObject({ pixelsPerInch: 460, isCalibrated: false });
  });

  test('never guesses a density', () => {
    expect(
      resolvePixelDensity({ ...display, pixelsPerInch: null }, null),
    ).toBeNull();
  });
});

describe('adjustPixelsPerInch', () => {
  test('lengthens the drawn reference by the given points', () => {
    const pixelsPerInch = adjustPixelsPerInch(display, 53.98, 8);

    expect(convertMmToPoints(53.98, { ...display, pixelsPerInch })).toBeCloseTo(
      convertMmToPoints(53.98, display) + 8,
    );
  });

  test('stops at the lowest plausible density', () => {
    expect(adjustPixelsPerInch(display, 53.98, -1000)).toBe(240);
  });
});

test.each([
  [470, false],
  [490, true],
])('%s ppi is far from a reported 460: %s', (pixelsPerInch, expected) => {
  expect(isFarFromReportedDensity(pixelsPerInch, display)).toBe(expected);
});
