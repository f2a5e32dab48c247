import { v4 as createUuid } from 'uuid';

import type { Eye } from '../../../domain/screening/procedure';
import { getErrorCode } from '../../../services/api/apiError';
import {
  type FrameAnalysis,
  screeningApi,
  type TrialInput,
  UNTRACKED,
} from '../../../services/api/screeningApi';
import type { UploadPart } from '../../../services/device/camera';
import type { AppDispatch } from '../../../shared/redux/store';

const MAX_PHOTO_ATTEMPT_COUNT = 3;
const PHOTO_RETRY_DELAY_MS = 1000;

export interface TestIdentity {
  testId: string;
  childId: string;
}

interface FrameUpload {
  frame: UploadPart;
  focalLengthPx?: number;
}

/** The requests of one running test. */
export interface TestClient {
  analyzeFrame(upload: FrameUpload): Promise<FrameAnalysis>;
  /** Retries twice, and never rejects: a test continues without its photo. */
  storePhoto(
    photo: FrameUpload & { eye: Eye; capturedAt: string },
  ): Promise<void>;
  /**
   * Sends the part of `finalTrials` that the server has not acknowledged.
   * Never rejects: the next call sends what this one could not.
   */
  saveTrials(finalTrials: readonly TrialInput[]): Promise<void>;
}

export function isTestClosedError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'test_not_in_progress' || code === 'not_found';
}

export function createTestClient(
  dispatch: AppDispatch,
  testId: string,
): TestClient {
  const { analyzeTestFrame, storeFrame, recordTrials } = screeningApi.endpoints;
  let acknowledgedCount = 0;
  let lastUpload: Promise<void> = Promise.resolve();

  async function uploadTrials(trials: readonly TrialInput[]): Promise<void> {
    if (trials.length <= acknowledgedCount) {
      return;
    }
    const request = { testId, trials: trials.slice(acknowledgedCount) };
    const { error } = await dispatch(recordTrials.initiate(request, UNTRACKED));
    if (error === undefined) {
      acknowledgedCount = trials.length;
    }
  }

  return {
    analyzeFrame: upload =>
      dispatch(
        analyzeTestFrame.initiate({ testId, ...upload }, UNTRACKED),
      ).unwrap(),

    async storePhoto(photo) {
      const request = { testId, id: createUuid(), ...photo };
      for (let attempt = 1; ; attempt++) {
        const { error } = await dispatch(
          storeFrame.initiate(request, UNTRACKED),
        );
        if (error === undefined || attempt === MAX_PHOTO_ATTEMPT_COUNT) {
          return;
        }
        await new Promise<void>(resolve =>
          setTimeout(resolve, PHOTO_RETRY_DELAY_MS),
        );
      }
    },

    saveTrials(finalTrials) {
      // Uploads run in turn, so that levels arrive in order.
      lastUpload = lastUpload.then(() => uploadTrials(finalTrials));
      return lastUpload;
    },
  };
}
