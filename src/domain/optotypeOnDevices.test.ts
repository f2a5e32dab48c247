import { IOS_PIXEL_DENSITIES } from './iosPixelDensities';
import { getAnswerRowCount, getOptotypeGeometry } from './optotype';
import { getAndroidPixelsPerInch, getIosPixelsPerInch } from './pixelDensity';

const MAX_ERROR_RATIO = 0.05;
const ACUITIES = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1];
/** Five arcminutes at 3 m. */
const SIZE_AT_FULL_ACUITY_MM = 4.3633;
/** Values of `nativeScale`: plain, downsampling, and with Display Zoom. */
const IOS_NATIVE_SCALES = [2, 3, 2.608, 2.88, 2.344, 3.375];

/** Returns the largest error over all levels on a panel whose real density is `truePpi`. */
function getMaxErrorRatio(density, truePpi) {
  const errorRatios = ACUITIES.map(acuity => {
    const { sizePt } = getOptotypeGeometry(acuity, density);
    const drawnMm = ((sizePt * density.pixelsPerPoint) / truePpi) * 25.4;
    return Math.abs(drawnMm / (SIZE_AT_FULL_ACUITY_MM / acuity) - 1);
  });
  return Math.max(...errorRatios);
}

test.each(
  IOS_PIXEL_DENSITIES.flatMap(({ modelIds, pixelsPerInch }) =>
    modelIds.map(modelId => [modelId, pixelsPerInch]),
  ),
)('the E is within 5%% at every level on %s', (modelId, truePpi) => {
  const pixelsPerInch = getIosPixelsPerInch(modelId);

  const errorRatios = IOS_NATIVE_SCALES.map(pixelsPerPoint =>
    getMaxErrorRatio({ pixelsPerInch, pixelsPerPoint }, truePpi),
  );

  expect(Math.max(...errorRatios)).toBeLessThan(MAX_ERROR_RATIO);
});

// The real density comes from the panel's resolution and diagonal, not from the table.
test.each([
  ['iPhone14,6', 750, 1334, 4.7, 2],
  ['iPhone10,2', 1080, 1920, 5.5, 2.608],
  ['iPhone12,1', 828, 1792, 6.06, 2],
  ['iPhone10,3', 1125, 2436, 5.85, 3],
  ['iPhone14,4', 1080, 2340, 5.42, 2.88],
  ['iPhone16,2', 1290, 2796, 6.69, 3],
  ['iPad13,18', 1640, 2360, 10.86, 2],
  ['iPad14,1', 1488, 2266, 8.3, 2],
])(
  'the E is within 5%% on the panel of %s',
  (modelId, widthPx, heightPx, diagonalInches, pixelsPerPoint) => {
    const truePpi = Math.hypot(widthPx, heightPx) / diagonalInches;
    const pixelsPerInch = getIosPixelsPerInch(modelId);

    expect(
      getMaxErrorRatio({ pixelsPerInch, pixelsPerPoint }, truePpi),
    ).toBeLessThan(MAX_ERROR_RATIO);
  },
);

test('the E is within 5% at every level on Android from 260 to 560 ppi', () => {
  const errorRatios = [];
  for (let truePpi = 260; truePpi <= 560; truePpi += 0.25) {
    // A 6.3-inch phone whose logical density is the next multiple of 40.
    const defaultDensityDpi = 40 * (Math.floor(truePpi / 40) + 1);
    const shortSidePx = Math.round(2.6 * truePpi);
    const pixelsPerInch = getAndroidPixelsPerInch({
      shortSidePx,
      longSidePx: Math.round(5.75 * truePpi),
      xdpi: truePpi,
      ydpi: truePpi,
      defaultDensityDpi,
      panelShortSidePx: shortSidePx,
    });
    const pixelsPerPoint = defaultDensityDpi / 160;
    errorRatios.push(
      getMaxErrorRatio({ pixelsPerInch, pixelsPerPoint }, truePpi),
    );
  }

  expect(Math.max(...errorRatios)).toBeLessThan(MAX_ERROR_RATIO);
});

test.each([
  ['iPhone14,6', 375, 667, 20, 2],
  ['iPhone8,4', 320, 568, 20, 2],
  ['iPhone14,4', 375, 812, 84, 2.88],
])(
  'the 0.1 symbol fits beside the controls on %s at %ix%i points',
  (modelId, width, height, insetHeight, pixelsPerPoint) => {
    const rowCount = getAnswerRowCount(
      { width, height: height - insetHeight },
      { pixelsPerInch: getIosPixelsPerInch(modelId), pixelsPerPoint },
    );

    expect(rowCount).not.toBeNull();
  },
);
