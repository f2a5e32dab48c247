import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Rectangle } from '../../domain/geometry';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

/** A JPEG that `FormData.append` accepts. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/** One upright, unmirrored still from the front camera. */
export interface CapturedFrame {
  width: number;
  height: number;
  /** Focal length in this frame's pixels, or null when the device reports none. */
  focalLengthPx: number | null;
  /** Encodes `region`, or the whole frame, without scaling. `quality` is from 1 to 100. */
  encodeJpeg(quality: number, region?: Rectangle): Promise<UploadPart>;
  /** Frees the pixels and deletes every file that `encodeJpeg` wrote. */
  release(): Promise<void>;
}

export interface CameraHandle {
  /** Resolves with the next frame, without a shutter sound. */
  captureFrame(): Promise<CapturedFrame>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /**
   * When true, the view fills its bounds with the mirrored live image, scaled
   * as `cover`. Frames can be captured in either case.
   */
  isPreviewVisible: boolean;
  /** Called when the camera fails or another app takes it. Remount to retry. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  CameraView: ComponentType<CameraViewProps>;
}
