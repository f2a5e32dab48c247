import { IOS_PIXEL_DENSITIES } from './iosPixelDensities';
import { getAndroidPixelsPerInch, getIosPixelsPerInch } from './pixelDensity';

describe('getIosPixelsPerInch', () => {
  test.each([
    ['iPhone14,6', 326],
    ['iPhone10,2', 401],
    ['iPhone17,3', 460],
    ['iPhone14,4', 476],
    ['iPad13,18', 264],
    ['iPad14,1', 326],
  ])('%s has %i ppi', (modelId, expected) => {
    expect(getIosPixelsPerInch(modelId)).toBe(expected);
  });

  test.each(['iPhone99,1', 'iPhone19,4', 'unknown'])('%s is unknown', id => {
    expect(getIosPixelsPerInch(id)).toBeNull();
  });

  test('lists each model once', () => {
    const modelIds = IOS_PIXEL_DENSITIES.flatMap(entry => entry.modelIds);

    expect(new Set(modelIds).size).toBe(modelIds.length);
  });
});

describe('getAndroidPixelsPerInch', () => {
  const screen = {
    shortSidePx: 1440,
    longSidePx: 3120,
    xdpi: 510,
    ydpi: 512,
    defaultDensityDpi: 560,
    panelShortSidePx: 1440,
  };

  test('returns the mean of xdpi and ydpi', () => {
    expect(getAndroidPixelsPerInch(screen)).toBe(511);
  });

  test.each([
    ['a lowered resolution', { shortSidePx: 1080, longSidePx: 2340 }],
    ['the logical density as xdpi and ydpi', { xdpi: 560, ydpi: 560 }],
    ['axes that disagree', { ydpi: 470 }],
    ['a density far below the logical one', { xdpi: 320, ydpi: 320 }],
    ['a density far above the logical one', { xdpi: 800, ydpi: 800 }],
    ['a 21-inch diagonal', { xdpi: 161, ydpi: 161, defaultDensityDpi: 160 }],
    ['a 3-inch diagonal', { xdpi: 1100, ydpi: 1100, defaultDensityDpi: 1000 }],
    ['zero', { xdpi: 0, ydpi: 0 }],
    ['NaN', { xdpi: NaN }],
  ])('returns null for %s', (_, overrides) => {
    expect(getAndroidPixelsPerInch({ ...screen, ...overrides })).toBeNull();
  });
});
