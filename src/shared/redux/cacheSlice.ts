import { createSlice, type Draft } from '@reduxjs/toolkit';
import moment from 'moment';

import { accountApi } from '../../services/api/accountApi';
import { childrenApi } from '../../services/api/childrenApi';
import type { CompletedTest } from '../../services/api/completedTest';
import { type Reminder, remindersApi } from '../../services/api/remindersApi';
import { screeningApi } from '../../services/api/screeningApi';
import { testResultsApi } from '../../services/api/testResultsApi';
import type { Child, User, VisionTest } from '../../services/api/types';
import { isDeletionPending } from './accountReset';
import { sessionEnded } from './sessionSlice';

/** The account's last responses, which screens draw before any request and while offline. */
export interface CacheState {
  user: User | null;
  /** Null until the first response. */
  children: Child[] | null;
  /** Newest first. A list can lag behind its child's `latestCompletedTest`. */
  testsByChildId: Partial<Record<string, CompletedTest[]>>;
  /** Null until the first response. */
  reminders: Reminder[] | null;
}

const initialState: CacheState = {
  user: null,
  children: null,
  testsByChildId: {},
  reminders: null,
};

const { getUser, updateUser } = accountApi.endpoints;
const { listChildren, createChild, updateChild, deleteChild } =
  childrenApi.endpoints;
const { listChildTests } = testResultsApi.endpoints;
const { completeTest } = screeningApi.endpoints;
const { listReminders } = remindersApi.endpoints;

function findChild(
  state: Draft<CacheState>,
  childId: string,
): Draft<Child> | undefined {
  return state.children?.find(({ id }) => id === childId);
}

/** The server rescores a child's tests after a corrected birth date, so they are loaded again. */
function dropRescoredTests(state: CacheState, child: Child): void {
  if (findChild(state, child.id)?.birthDate !== child.birthDate) {
    delete state.testsByChildId[child.id];
  }
}

/** Also drops the tests of children who are no longer listed. */
function storeChildren(state: CacheState, children: Child[]): void {
  children.forEach(child => dropRescoredTests(state, child));
  state.children = children;
  for (const childId of Object.keys(state.testsByChildId)) {
    if (!findChild(state, childId)) {
      delete state.testsByChildId[childId];
    }
  }
}

function upsertChild(state: CacheState, { payload }: { payload: Child }): void {
  dropRescoredTests(state, payload);
  const index = state.children?.findIndex(({ id }) => id === payload.id) ?? -1;
  if (index === -1) {
    state.children?.push(payload);
  } else {
    state.children?.splice(index, 1, payload);
  }
}

function storeUser(
  state: CacheState,
  { payload: user }: { payload: User },
): CacheState {
  const isOtherAccount = state.user !== null && state.user.id !== user.id;
  return { ...(isOtherAccount ? initialState : state), user };
}

function storeLatestTest(
  state: CacheState,
  { payload: test }: { payload: VisionTest },
): void {
  const child = findChild(state, test.childId);
  if (!child) {
    return;
  }
  const latestFinishedAt = child.latestCompletedTest?.finishedAt;
  if (latestFinishedAt && moment(test.finishedAt).isBefore(latestFinishedAt)) {
    // A test that was sent late belongs inside the list, so the list is loaded again.
    delete state.testsByChildId[child.id];
  } else {
    child.latestCompletedTest = test;
    child.nextDueDate = test.nextDueDate ?? child.nextDueDate;
  }
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(getUser.matchFulfilled, storeUser)
      .addMatcher(updateUser.matchFulfilled, storeUser)
      .addMatcher(listChildren.matchFulfilled, (state, { payload }) => {
        // A response can be in flight when the deletion is requested.
        if (state.user?.deletionStatus !== 'pending') {
          storeChildren(state, payload);
        }
      })
      .addMatcher(createChild.matchFulfilled, upsertChild)
      .addMatcher(updateChild.matchFulfilled, upsertChild)
      .addMatcher(deleteChild.matchFulfilled, (state, { meta }) => {
        if (state.children) {
          const childId = meta.arg.originalArgs;
          storeChildren(
            state,
            state.children.filter(({ id }) => id !== childId),
          );
        }
      })
      .addMatcher(completeTest.matchFulfilled, storeLatestTest)
      .addMatcher(listChildTests.matchFulfilled, (state, { meta, payload }) => {
        if (findChild(state, meta.arg.originalArgs)) {
          state.testsByChildId[meta.arg.originalArgs] = payload;
        }
      })
      .addMatcher(listReminders.matchFulfilled, (state, { payload }) => {
        state.reminders = payload;
      })
      .addMatcher(isDeletionPending, ({ user }) => ({
        ...initialState,
        user: user && { ...user, deletionStatus: 'pending' as const },
      })),
});
