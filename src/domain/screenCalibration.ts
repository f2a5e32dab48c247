import { MM_PER_INCH, type PixelDensity } from './optotype';

/** The short side of an ISO/IEC 7810 ID-1 card, and a span on a ruler. */
export const REFERENCE_LENGTHS_MM = { card: 53.98, ruler: 50 } as const;
export type CalibrationReference = keyof typeof REFERENCE_LENGTHS_MM;

/** The nominal density of a layout point, used only as the starting position. */
export const NOMINAL_POINTS_PER_INCH = 160;

const MIN_POINTS_PER_INCH = 80;
const MAX_POINTS_PER_INCH = 260;
const MAX_DEVICE_DEVIATION_RATIO = 0.05;

export interface ScreenCalibration {
  pixelsPerInch: number;
  /** The panel's resolution when it was measured. */
  shortSidePx: number;
}

export interface ReportedDisplay {
  pixelsPerInch: number | null;
  pixelsPerPoint: number;
  shortSidePx: number;
}

export interface ResolvedDensity extends PixelDensity {
  isCalibrated: boolean;
}

/**
 * Prefers a calibration made at the current resolution to the device's value.
 * Returns null when there is neither.
 */
export function resolvePixelDensity(
  { pixelsPerInch, pixelsPerPoint, shortSidePx }: ReportedDisplay,
  calibration: ScreenCalibration | null,
): ResolvedDensity | null {
  if (calibration?.shortSidePx === shortSidePx) {
    return {
      pixelsPerInch: calibration.pixelsPerInch,
      pixelsPerPoint,
      isCalibrated: true,
    };
  }
  return pixelsPerInch === null
    ? null
    : { pixelsPerInch, pixelsPerPoint, isCalibrated: false };
}

export function convertMmToPoints(
  lengthMm: number,
  { pixelsPerInch, pixelsPerPoint }: PixelDensity,
): number {
  return ((lengthMm / MM_PER_INCH) * pixelsPerInch) / pixelsPerPoint;
}

/** Returns the pixels per inch at which `lengthMm` is drawn `deltaPt` longer. */
export function adjustPixelsPerInch(
  { pixelsPerInch, pixelsPerPoint }: PixelDensity,
  lengthMm: number,
  deltaPt: number,
): number {
  const pointsPerInch =
    pixelsPerInch / pixelsPerPoint + (deltaPt * MM_PER_INCH) / lengthMm;
  const clampedPointsPerInch = Math.min(
    Math.max(pointsPerInch, MIN_POINTS_PER_INCH),
    MAX_POINTS_PER_INCH,
  );
  return clampedPointsPerInch * pixelsPerPoint;
}

export function isFarFromReportedDensity(
  pixelsPerInch: number,
  display: ReportedDisplay,
): boolean {
  return (
    display.pixelsPerInch !== null &&
    Math.abs(pixelsPerInch / display.pixelsPerInch - 1) >
      MAX_DEVICE_DEVIATION_RATIO
  );
}
