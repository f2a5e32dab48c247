import { createSlice } from '@reduxjs/toolkit';

import { accountApi } from '../../services/api/accountApi';
import { childrenApi } from '../../services/api/childrenApi';
import type { Child, User } from '../../services/api/types';
import { sessionEnded } from './sessionSlice';

/** The account's last responses, which screens draw before any request and while offline. */
export interface CacheState {
  user: User | null;
  /** Null until the first response. */
  children: Child[] | null;
}

const initialState: CacheState = { user: null, children: null };

const { getUser, updateUser } = accountApi.endpoints;
const { listChildren, createChild, updateChild, deleteChild } =
  childrenApi.endpoints;

function upsertChild(state: CacheState, { payload }: { payload: Child }): void {
  const index = state.children?.findIndex(({ id }) => id === payload.id) ?? -1;
  if (index === -1) {
    state.children?.push(payload);
  } else {
    state.children?.splice(index, 1, payload);
  }
}

function storeUser(state: CacheState, { payload }: { payload: User }): void {
  state.user = payload;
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
        state.children = payload;
      })
      .addMatcher(createChild.matchFulfilled, upsertChild)
      .addMatcher(updateChild.matchFulfilled, upsertChild)
      .addMatcher(deleteChild.matchFulfilled, (state, { meta }) => {
        state.children =
          state.children?.filter(({ id }) => id !== meta.arg.originalArgs) ??
          null;
      }),
});
