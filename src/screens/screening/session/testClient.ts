import { v4 as createUuid } from 'uuid';

import type { Eye, Trial } from '../../../domain/screening/procedure';
import { getErrorCode } from '../../../services/api/apiError';
import {
  type FrameAnalysis,
  screeningApi,
} from '../../../services/api/screeningApi';
import type { UploadPart } from '../../../services/device/camera';
import type { AppDispatch } from '../../../shared/redux/store';

const MAX_PHOTO_ATTEMPT_COUNT = 3;
const PHOTO_RETRY_DELAY_MS = 1000;

/** No component reads these results from the store. */
const UNTRACKED = { track: false };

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
  saveTrials(finalTrials: readonly Trial[]): Promise<void>;
  completeTest(trials: readonly Trial[]): Promise<void>;
}

export function isTestClosedError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'test_not_in_progress' || code === 'not_found';
}

export function createTestClient(
  dispatch: AppDispatch,
  testId: string,
): TestClient {
  const { analyzeTestFrame, storeFrame, recordTrials, completeTest } =
    screeningApi.endpoints;
  let acknowledgedCount = 0;
  let lastUpload: Promise<unknown> = Promise.resolve();

  /** Resolves with the request's error, if any. Uploads run in turn, so levels arrive in order. */
  function uploadTrials(trials: readonly Trial[]): Promise<unknown> {
    lastUpload = lastUpload.then(async () => {
      if (trials.length <= acknowledgedCount) {
        return undefined;
      }
      const request = {
        testId,
        trials: trials.slice(acknowledgedCount).map(toTrialInput),
      };
      const { error } = await dispatch(
        recordTrials.initiate(request, UNTRACKED),
      );
      if (error === undefined) {
        acknowledgedCount = trials.length;
      }
      return error;
    });
    return lastUpload;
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

    async saveTrials(finalTrials) {
      await uploadTrials(finalTrials);
    },

    async completeTest(trials) {
      const error = await uploadTrials(trials);
      if (error !== undefined) {
        throw error;
      }
      await dispatch(completeTest.initiate(testId, UNTRACKED)).unwrap();
    },
  };
}

function toTrialInput({ id, eye, level, direction, answer, distanceM }: Trial) {
  return { id, eye, level, direction, answer, distanceM };
}
