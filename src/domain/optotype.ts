import type { Size } from './geometry';

export const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface PixelDensity {
  /** Physical pixels per inch of the panel. */
  pixelsPerInch: number;
  /** Physical pixels per layout point. */
  pixelsPerPoint: number;
}

export interface OptotypeGeometry {
  /** Stroke width in physical pixels. Fractional when the stroke is antialiased. */
  strokePx: number;
  /** Side of the square symbol in layout points. */
  sizePt: number;
}

export const TEST_DISTANCE_M = 3;
export const MM_PER_INCH = 25.4;

const GRID_CELL_COUNT = 5;
const RADIANS_PER_ARCMINUTE = Math.PI / (180 * 60);
/** The size tolerance of ISO 10938. */
const MAX_SIZE_ERROR_RATIO = 0.05;
const LOWEST_ACUITY = 0.1;
/** White space kept on each side of the largest symbol. */
const MIN_MARGIN_PT = 16;

/** Corners of an E that opens to the right, in grid cells. */
const RIGHT_OUTLINE = [
  [0, 0],
  [5, 0],
  [5, 1],
  [1, 1],
  [1, 2],
  [5, 2],
  [5, 3],
  [1, 3],
  [1, 4],
  [5, 4],
  [5, 5],
  [0, 5],
] as const;

const TRANSFORMS: Record<Direction, (x: number, y: number) => number[]> = {
  right: (x, y) => [x, y],
  left: (x, y) => [GRID_CELL_COUNT - x, y],
  down: (x, y) => [y, x],
  up: (x, y) => [y, GRID_CELL_COUNT - x],
};

/** Returns the side of an E whose stroke subtends 1 / `acuity` arcminutes at 3 m. */
export function getOptotypeSizeMm(acuity: number): number {
  const strokeMm =
    TEST_DISTANCE_M * 1000 * Math.tan(RADIANS_PER_ARCMINUTE / acuity);
  return GRID_CELL_COUNT * strokeMm;
}

/** Snaps the stroke to whole pixels unless that exceeds the size tolerance. */
export function getOptotypeGeometry(
  acuity: number,
  { pixelsPerInch, pixelsPerPoint }: PixelDensity,
): OptotypeGeometry {
  const exactStrokePx =
    (getOptotypeSizeMm(acuity) / GRID_CELL_COUNT / MM_PER_INCH) * pixelsPerInch;
  const snappedStrokePx = Math.round(exactStrokePx);
  const errorRatio = Math.abs(snappedStrokePx / exactStrokePx - 1);
  const strokePx =
    errorRatio <= MAX_SIZE_ERROR_RATIO ? snappedStrokePx : exactStrokePx;
  return { strokePx, sizePt: (GRID_CELL_COUNT * strokePx) / pixelsPerPoint };
}

/** Returns the SVG path of an E of side `size` that opens toward `direction`. */
export function getOptotypePath(direction: Direction, size: number): string {
  const corners = RIGHT_OUTLINE.map(([x, y]) =>
    TRANSFORMS[direction](x, y)
      .map(cell => (cell * size) / GRID_CELL_COUNT)
      .join(' '),
  );
  return `M${corners.join('L')}Z`;
}

/** Heights in points of the parts of Test Run that surround the symbol. */
export const TEST_RUN_METRICS = {
  headerHeight: 64,
  answerButtonHeight: 68,
  answerButtonGap: 8,
} as const;

/** Rows of answer buttons: a cross, or an inverted T on a short screen. */
export type AnswerRowCount = 3 | 2;

/**
 * Returns the most rows of answer buttons that fit under the 0.1 symbol in
 * `safeAreaSize` (points), or null when the screen is too small for the test.
 */
export function getAnswerRowCount(
  safeAreaSize: Size,
  density: PixelDensity,
): AnswerRowCount | null {
  const { headerHeight, answerButtonHeight, answerButtonGap } =
    TEST_RUN_METRICS;
  const requiredSide =
    getOptotypeGeometry(LOWEST_ACUITY, density).sizePt + 2 * MIN_MARGIN_PT;
  if (safeAreaSize.width < requiredSide) {
    return null;
  }
  const freeRowCount =
    (safeAreaSize.height - headerHeight - requiredSide) /
    (answerButtonHeight + answerButtonGap);
  if (freeRowCount >= 3) {
    return 3;
  }
  return freeRowCount >= 2 ? 2 : null;
}
