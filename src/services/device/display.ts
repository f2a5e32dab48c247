export interface DisplayMetrics {
  /** Physical pixel density, or null when the device gives no trustworthy value. */
  pixelsPerInch: number | null;
  /** Physical pixels per layout point. Differs from `PixelRatio` on panels that downsample. */
  pixelsPerPoint: number;
  /** Physical pixels along the short side. A change invalidates a screen calibration. */
  shortSidePx: number;
}

export interface DisplayService {
  getMetrics(): Promise<DisplayMetrics>;
  maximizeBrightness(): void;
  restoreBrightness(): void;
  setKeepAwake(isEnabled: boolean): void;
}
