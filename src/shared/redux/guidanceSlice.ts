import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

export interface GuidanceState {
  isMuted: boolean;
  practicedChildIds: string[];
}

const initialState: GuidanceState = { isMuted: false, practicedChildIds: [] };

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
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { muteToggled, practiceCompleted } = guidanceSlice.actions;
