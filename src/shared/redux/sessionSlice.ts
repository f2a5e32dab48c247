import { createSlice } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: state => {
      state.status = 'signedIn';
    },
    /** Every slice that holds an account's data resets on this action. */
    sessionEnded: state => {
      state.status = 'signedOut';
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
