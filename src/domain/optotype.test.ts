import fc from 'fast-check';

import {
  getAnswerRowCount,
  getOptotypeGeometry,
  getOptotypePath,
  getOptotypeSizeMm,
} from './optotype';

const IPHONE_SE = { pixelsPerInch: 326, pixelsPerPoint: 2 };

test.each([
  [0.1, 43.63],
  [1.0, 4.363],
])('the symbol at acuity %s is %s mm high', (acuity, expectedMm) => {
  expect(getOptotypeSizeMm(acuity) / expectedMm).toBeCloseTo(1, 3);
});

test('the stroke snaps to whole pixels within the tolerance', () => {
  expect(getOptotypeGeometry(1, IPHONE_SE)).toEqual({
    strokePx: 11,
    sizePt: 27.5,
  });
});

test('the stroke stays fractional where snapping would exceed 5%', () => {
  const { strokePx } = getOptotypeGeometry(1, {
    pixelsPerInch: 160,
    pixelsPerPoint: 1,
  });

  expect(strokePx).toBeCloseTo(5.497, 3);
});

test('the drawn size is within 5% of the true size at any density and level', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 90, max: 700 }),
      fc.double({ min: 1, max: 4, noNaN: true }),
      fc.integer({ min: 1, max: 10 }),
      (pixelsPerInch, pixelsPerPoint, levelIndex) => {
        const { sizePt } = getOptotypeGeometry(levelIndex / 10, {
          pixelsPerInch,
          pixelsPerPoint,
        });
        const drawnMm = ((sizePt * pixelsPerPoint) / pixelsPerInch) * 25.4;
        const expectedMm = 43.633 / levelIndex;

        expect(Math.abs(drawnMm / expectedMm - 1)).toBeLessThan(0.0501);
      },
    ),
  );
});

test.each([
  ['right', 'M0 0L5 0L5 1L1 1L1 2L5 2L5 3L1 3L1 4L5 4L5 5L0 5Z'],
  ['left', 'M5 0L0 0L0 1L4 1L4 2L0 2L0 3L4 3L4 4L0 4L0 5L5 5Z'],
  ['down', 'M0 0L0 5L1 5L1 1L2 1L2 5L3 5L3 1L4 1L4 5L5 5L5 0Z'],
  ['up', 'M0 5L0 0L1 0L1 4L2 4L2 0L3 0L3 4L4 4L4 0L5 0L5 5Z'],
] as const)('the legs of the path point %s', (direction, expectedPath) => {
  expect(getOptotypePath(direction, 5)).toBe(expectedPath);
});

describe('getAnswerRowCount', () => {
  test('fits the cross of buttons on a 375x667 phone below its status bar', () => {
    expect(getAnswerRowCount({ width: 375, height: 647 }, IPHONE_SE)).toBe(3);
  });

  test('drops to two rows on a short screen', () => {
    expect(getAnswerRowCount({ width: 360, height: 568 }, IPHONE_SE)).toBe(2);
  });

  test.each([
    { width: 300, height: 900 },
    { width: 400, height: 500 },
  ])('refuses $width x $height rather than shrink the symbol', size => {
    expect(getAnswerRowCount(size, IPHONE_SE)).toBeNull();
  });
});
