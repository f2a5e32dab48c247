import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { isAccountReset } from './accountReset';

export const guidanceSchema = z.object({
  isMuted: z.boolean(),
  practicedChildIds: z.array(z.string()),
});

const initialState: z.infer<typeof guidanceSchema> = {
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
