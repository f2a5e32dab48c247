import { createSlice } from '@reduxjs/toolkit';

import { baseApi } from '../../services/api/baseApi';

const { onOnline, onOffline } = baseApi.internalActions;

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {},
  // RTK Query's own copy of this flag is lost when sign-out resets its state.
  extraReducers: builder =>
    builder
      .addCase(onOnline, () => ({ isOnline: true }))
      .addCase(onOffline, () => ({ isOnline: false })),
});
