import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type ScreenGeometry = {
  shortSidePx: number;
  longSidePx: number;
  /** `UIScreen.nativeScale` on iOS, `DisplayMetrics.density` on Android. */
  pixelsPerPoint: number;
  /** Null on iOS, which has no API for the physical density. */
  reportedDensity: {
    xdpi: number;
    ydpi: number;
    /** `DisplayMetrics.DENSITY_DEVICE_STABLE`, which ignores the display size setting. */
    defaultDensityDpi: number;
    /** Short side of the largest display mode. */
    panelShortSidePx: number;
  } | null;
};

export type SensorGeometry = {
  focalLengthMm: number;
  /** Physical width of the whole pixel array. */
  sensorWidthMm: number;
  pixelArrayWidth: number;
  activeArrayWidth: number;
  activeArrayHeight: number;
};

/** Raw hardware values. The arithmetic on them is in src/domain. */
export interface Spec extends TurboModule {
  getScreenGeometry(): Promise<ScreenGeometry>;
  /** Null on iOS, where each frame carries its intrinsic matrix, and when Camera2 omits a value. */
  getSensorGeometry(cameraId: string): Promise<SensorGeometry | null>;
  maximizeBrightness(): void;
  restoreBrightness(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreeningHardware');
