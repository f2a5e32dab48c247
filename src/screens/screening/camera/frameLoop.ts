import {
  convertToFrameBox,
  CROP_JPEG_QUALITY,
  type FaceTrack,
  getUploadRegion,
  updateFaceTrack,
  WHOLE_FRAME_JPEG_QUALITY,
} from '../../../domain/faceTracking';
import type { Rectangle } from '../../../domain/geometry';
import { ANALYSIS_INTERVAL_MS } from '../../../domain/screening/positionCheck';
import type { FrameAnalysis } from '../../../services/api/screeningApi';
import type {
  CapturedFrame,
  UploadPart,
} from '../../../services/device/camera';

/** Keeps a requested frame's capture time after the event that requested it. */
const MIN_FRAME_DELAY_MS = 50;

export interface AnalyzedFrame {
  frame: CapturedFrame;
  /** Epoch milliseconds, read before the frame was captured. */
  capturedAt: number;
  analysis: FrameAnalysis;
  /** In pixels of the whole frame. */
  faceBox: Rectangle | null;
}

export interface FrameLoopHandlers {
  analyzeFrame(jpeg: UploadPart, frame: CapturedFrame): Promise<FrameAnalysis>;
  /** The frame stays valid until the returned promise settles. The loop does not wait for it. */
  onFrameAnalyzed(result: AnalyzedFrame): Promise<void> | void;
  onAnalysisError(error: unknown): void;
  onCameraError(error: unknown): void;
}

/** Analyses a frame every 2 s, with one request in flight, and crops to the tracked face. */
export class FrameLoop {
  private track: FaceTrack | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private isFrameRequested = false;
  private isStopped = false;

  constructor(
    private readonly captureFrame: () => Promise<CapturedFrame>,
    private readonly handlers: FrameLoopHandlers,
  ) {}

  start(): void {
    this.scheduleFrame(0);
  }

  /** No handler is called after this. */
  stop(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  /** Skips the wait before the next frame. */
  requestFrame(): void {
    if (this.timer === null) {
      this.isFrameRequested = true;
    } else {
      this.scheduleFrame(0);
    }
  }

  private clearTimer(): void {
    if (this.timer !== null) {
      clearTimeout(this.timer);
      this.timer = null;
    }
  }

  private scheduleFrame(delayMs: number): void {
    this.clearTimer();
    if (!this.isStopped) {
      const timeoutMs = Math.max(delayMs, MIN_FRAME_DELAY_MS);
      this.timer = setTimeout(() => this.runIteration(), timeoutMs);
    }
  }

  private async runIteration(): Promise<void> {
    this.timer = null;
    this.isFrameRequested = false;
    const capturedAt = Date.now();
    let frame: CapturedFrame | undefined;
    let result: AnalyzedFrame | null = null;
    try {
      frame = await this.captureFrame();
      result = await this.analyzeFrame(frame, capturedAt);
    } catch (error) {
      if (!this.isStopped) {
        this.handlers.onCameraError(error);
      }
    }
    const elapsedMs = Math.max(Date.now() - capturedAt, 0);
    this.scheduleFrame(
      this.isFrameRequested ? 0 : ANALYSIS_INTERVAL_MS - elapsedMs,
    );
    try {
      if (result && !this.isStopped) {
        await this.handlers.onFrameAnalyzed(result);
      }
    } finally {
      await frame?.release();
    }
  }

  /** Returns null when the request fails, and rejects when the encoding fails. */
  private async analyzeFrame(
    frame: CapturedFrame,
    capturedAt: number,
  ): Promise<AnalyzedFrame | null> {
    const region = getUploadRegion(this.track, frame);
    const quality = region ? CROP_JPEG_QUALITY : WHOLE_FRAME_JPEG_QUALITY;
    const jpeg = await frame.encodeJpeg(quality, region);
    if (this.isStopped) {
      return null;
    }
    try {
      const analysis = await this.handlers.analyzeFrame(jpeg, frame);
      const faceBox =
        analysis.faceBoundingBox &&
        convertToFrameBox(analysis.faceBoundingBox, region);
      this.track = updateFaceTrack(this.track, {
        faceBox,
        faceCount: analysis.faceCount,
        frameSize: { width: frame.width, height: frame.height },
        isCropped: region !== undefined,
      });
      return { frame, capturedAt, analysis, faceBox };
    } catch (error) {
      if (!this.isStopped) {
        this.handlers.onAnalysisError(error);
      }
      return null;
    }
  }
}
