import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { DIRECTIONS } from '../../domain/optotype';
import { ANSWERS, EYES } from '../../domain/screening/procedure';
import { getErrorCode } from '../../services/api/apiError';
import { childrenApi } from '../../services/api/childrenApi';
import { screeningApi, UNTRACKED } from '../../services/api/screeningApi';
import { isAccountReset } from './accountReset';
import type { AppThunk, RootState } from './store';

/** Repeating the request cannot change these answers. A proxy's 404 has none of these codes. */
const REFUSAL_CODES: (string | undefined)[] = [
  'id_conflict',
  'not_found',
  'test_not_in_progress',
  'trials_incomplete',
  'validation_error',
];

const unsentTestSchema = v.object({
  testId: v.string(),
  childId: v.string(),
  trials: v.array(
    v.object({
      id: v.string(),
      eye: v.picklist(EYES),
      level: v.number(),
      direction: v.picklist(DIRECTIONS),
      answer: v.picklist(ANSWERS),
      distanceM: v.number(),
    }),
  ),
});

export const unsentTestsSchema = v.object({ tests: v.array(unsentTestSchema) });

/** A finished test that the server has not scored yet, with all of its trials. */
export type UnsentTest = v.InferOutput<typeof unsentTestSchema>;
export type SubmissionStatus = 'sending' | 'failed' | 'refused' | 'saved';

interface UnsentTestsState {
  tests: UnsentTest[];
  /** Not persisted, so that each launch sends every test again. */
  statusByTestId: Partial<Record<string, SubmissionStatus>>;
}

const initialState: UnsentTestsState = { tests: [], statusByTestId: {} };

export const unsentTestsSlice = createSlice({
  name: 'unsentTests',
  initialState,
  reducers: {
    testFinished(state, { payload: test }: PayloadAction<UnsentTest>) {
      state.tests.push(test);
    },
    submissionChanged(
      state,
      { payload }: PayloadAction<{ testId: string; status: SubmissionStatus }>,
    ) {
      state.statusByTestId[payload.testId] = payload.status;
    },
    unsentTestRemoved(state, { payload: testId }: PayloadAction<string>) {
      state.tests = state.tests.filter(test => test.testId !== testId);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAccountReset, () => initialState)
      .addMatcher(
        childrenApi.endpoints.listChildren.matchFulfilled,
        (state, { payload: children }) => {
          state.tests = state.tests.filter(({ childId }) =>
            children.some(({ id }) => id === childId),
          );
        },
      ),
});

const { submissionChanged } = unsentTestsSlice.actions;
export const { testFinished, unsentTestRemoved } = unsentTestsSlice.actions;

export function selectHasUnsentTests(state: RootState): boolean {
  return state.unsentTests.tests.length > 0;
}

/** Undefined until the first attempt since launch. */
export function selectSubmissionStatus(
  state: RootState,
  testId: string,
): SubmissionStatus | undefined {
  return state.unsentTests.statusByTestId[testId];
}

/** Both requests are idempotent, and the server skips the levels that it already has. */
function submitTest({ testId, trials }: UnsentTest): AppThunk {
  const { recordTrials, completeTest } = screeningApi.endpoints;
  return async dispatch => {
    dispatch(submissionChanged({ testId, status: 'sending' }));
    try {
      await dispatch(
        recordTrials.initiate({ testId, trials }, UNTRACKED),
      ).unwrap();
      await dispatch(completeTest.initiate(testId, UNTRACKED)).unwrap();
      dispatch(submissionChanged({ testId, status: 'saved' }));
      dispatch(unsentTestRemoved(testId));
    } catch (error) {
      const isRefused = REFUSAL_CODES.includes(getErrorCode(error));
      const status = isRefused ? 'refused' : 'failed';
      dispatch(submissionChanged({ testId, status }));
    }
  };
}

/** Sends each unsent test that is neither in flight nor refused. */
export function submitUnsentTests(): AppThunk<void> {
  return (dispatch, getState) => {
    for (const test of getState().unsentTests.tests) {
      const status = selectSubmissionStatus(getState(), test.testId);
      if (status === undefined || status === 'failed') {
        dispatch(submitTest(test));
      }
    }
  };
}
