import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { isAccountReset } from './accountReset';

export const guidanceSchema = v.object({
  isMuted: v.boolean(),
  practicedChildIds: v.array(v.string()),
});

const initialState: v.InferOutput<typeof guidanceSchema> = {
  isMuted: false,
  practicedChildIds: [],
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    muteToggled(state) {
      state.isMuted = !state.isMuted;
    },
    practiceCompleted(state, { payload: childId }: PayloadAction<string>) {
      if (!state.practicedChildIds.includes(childId)) {
        state.practicedChildIds.push(childId);
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAccountReset, () => initialState),
});

export const { muteToggled, practiceCompleted } = guidanceSlice.actions;
