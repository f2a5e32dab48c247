import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { DistanceCalibration } from '../../domain/distance';
import { isCalibrationExpired } from '../../domain/distanceCalibration';
import type { ScreenCalibration } from '../../domain/screenCalibration';
import { childrenApi } from '../../services/api/childrenApi';
import { isAccountReset } from './accountReset';

/** Measurements that hold only on this phone, so the server never stores them. */
export interface CalibrationState {
  screen: ScreenCalibration | null;
  distanceByChildId: Partial<Record<string, DistanceCalibration>>;
}

const positiveNumber = v.pipe(v.number(), v.gtValue(0));

export const calibrationSchema = v.object({
  screen: v.nullable(
    v.object({ pixelsPerInch: positiveNumber, shortSidePx: positiveNumber }),
  ),
  distanceByChildId: v.record(
    v.string(),
    v.object({
      ipdPx: positiveNumber,
      frameSize: v.object({ width: positiveNumber, height: positiveNumber }),
      measuredAt: v.pipe(v.string(), v.isoTimestamp()),
    }),
  ),
});

const initialState: CalibrationState = { screen: null, distanceByChildId: {} };

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    screenCalibrationChanged(
      state,
      { payload }: PayloadAction<ScreenCalibration | null>,
    ) {
      state.screen = payload;
    },
    distanceCalibrated(
      state,
      {
        payload,
      }: PayloadAction<{ childId: string; calibration: DistanceCalibration }>,
    ) {
      state.distanceByChildId[payload.childId] = payload.calibration;
    },
  },
  extraReducers: builder =>
    builder
      // The screen calibration describes the phone, so it outlives the account.
      .addMatcher(isAccountReset, state => {
        state.distanceByChildId = {};
      })
      .addMatcher(
        childrenApi.endpoints.deleteChild.matchFulfilled,
        (state, { meta }) => {
          delete state.distanceByChildId[meta.arg.originalArgs];
        },
      ),
});

export const { screenCalibrationChanged, distanceCalibrated } =
  calibrationSlice.actions;

/** Returns the child's distance calibration, or null when there is none or it has expired. */
export function selectDistanceCalibration(
  state: { calibration: CalibrationState },
  childId: string,
): DistanceCalibration | null {
  const calibration = state.calibration.distanceByChildId[childId];
  return calibration && !isCalibrationExpired(calibration, Date.now())
    ? calibration
    : null;
}
