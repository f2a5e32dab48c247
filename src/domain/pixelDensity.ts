import { IOS_PIXEL_DENSITIES } from './iosPixelDensities';

export interface AndroidScreen {
  shortSidePx: number;
  longSidePx: number;
  xdpi: number;
  ydpi: number;
  /** The manufacturer's logical density, which only approximates the physical one. */
  defaultDensityDpi: number;
  /** Short side of the panel at its full resolution. */
  panelShortSidePx: number;
}

const MAX_AXIS_MISMATCH_RATIO = 0.02;
const MIN_PHYSICAL_TO_LOGICAL_RATIO = 0.7;
const MAX_PHYSICAL_TO_LOGICAL_RATIO = 1.35;
const MIN_DIAGONAL_INCHES = 4;
const MAX_DIAGONAL_INCHES = 15;

/** Returns the density of a model such as "iPhone14,5", or null when it is not in the table. */
export function getIosPixelsPerInch(modelId: string): number | null {
  const entry = IOS_PIXEL_DENSITIES.find(({ modelIds }) =>
    modelIds.includes(modelId),
  );
  return entry?.pixelsPerInch ?? null;
}

/** Returns the mean of `xdpi` and `ydpi`, or null when they fail a plausibility check. */
export function getAndroidPixelsPerInch(screen: AndroidScreen): number | null {
  const { xdpi, ydpi, defaultDensityDpi, shortSidePx, longSidePx } = screen;
  const pixelsPerInch = (xdpi + ydpi) / 2;
  const physicalToLogicalRatio = pixelsPerInch / defaultDensityDpi;
  const diagonalInches = Math.hypot(shortSidePx, longSidePx) / pixelsPerInch;

  // At a lowered resolution some devices rescale xdpi and others do not.
  const isFullResolution = shortSidePx === screen.panelShortSidePx;
  // Android substitutes the logical density when the driver reports no panel size.
  const isMeasured = xdpi !== defaultDensityDpi || ydpi !== defaultDensityDpi;
  const hasSquarePixels = Math.abs(xdpi / ydpi - 1) <= MAX_AXIS_MISMATCH_RATIO;
  const isNearLogicalDensity =
    physicalToLogicalRatio >= MIN_PHYSICAL_TO_LOGICAL_RATIO &&
    physicalToLogicalRatio <= MAX_PHYSICAL_TO_LOGICAL_RATIO;
  const isHandheldSize =
    diagonalInches >= MIN_DIAGONAL_INCHES &&
    diagonalInches <= MAX_DIAGONAL_INCHES;

  const isPlausible =
    isFullResolution &&
    isMeasured &&
    hasSquarePixels &&
    isNearLogicalDensity &&
    isHandheldSize;
  return isPlausible ? pixelsPerInch : null;
}
