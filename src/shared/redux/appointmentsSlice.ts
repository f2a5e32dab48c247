import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { accountApi } from '../../services/api/accountApi';
import { appointmentsApi } from '../../services/api/appointmentsApi';
import { childrenApi } from '../../services/api/childrenApi';
import { flattenPages } from '../../services/api/paging';
import { isAccountReset } from './accountReset';

/** What an appointment's card shows. Parsing drops the result, the note and the contact details. */
const savedAppointmentSchema = v.object({
  id: v.string(),
  testId: v.string(),
  status: v.picklist([
    'requested',
    'confirmed',
    'proposed',
    'declined',
    'cancelled',
    'completed',
  ]),
  child: v.object({ id: v.string(), name: v.string() }),
  clinic: v.object({
    name: v.string(),
    address: v.string(),
    phone: v.string(),
  }),
  slot: v.object({ startsAt: v.string() }),
  requestedStartsAt: v.string(),
  closureReason: v.nullable(
    v.picklist([
      'clinicDeclined',
      'requestExpired',
      'proposalExpired',
      'guardianCancelled',
      'proposalRejected',
      'dataDeleted',
    ]),
  ),
  declineReason: v.nullable(v.string()),
  cancellationDeadline: v.string(),
  responseDeadline: v.nullable(v.string()),
});

export type SavedAppointment = v.InferOutput<typeof savedAppointmentSchema>;

/** Each list is null until its first response. */
export const appointmentsSchema = v.object({
  accountId: v.nullable(v.string()),
  upcoming: v.nullable(v.array(savedAppointmentSchema)),
  past: v.nullable(v.array(savedAppointmentSchema)),
});

type AppointmentsState = v.InferOutput<typeof appointmentsSchema>;

const initialState: AppointmentsState = {
  accountId: null,
  upcoming: null,
  past: null,
};

const { listAppointments, bookAppointment, transitionAppointment } =
  appointmentsApi.endpoints;

/** A guardian's appointments, which Appointments draws before any request and while offline. */
export const appointmentsSlice = createSlice({
  name: 'appointments',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isAccountReset, () => initialState)
      .addMatcher(
        accountApi.endpoints.getUser.matchFulfilled,
        (state, { payload: { id } }) => {
          const isSameAccount = (state.accountId ?? id) === id;
          return { ...(isSameAccount ? state : initialState), accountId: id };
        },
      )
      .addMatcher(listAppointments.matchFulfilled, (state, action) => {
        state[action.meta.arg.originalArgs] = flattenPages(action.payload).map(
          appointment => v.parse(savedAppointmentSchema, appointment),
        );
      })
      .addMatcher(bookAppointment.matchFulfilled, (state, { payload }) => {
        const others = state.upcoming?.filter(({ id }) => id !== payload.id);
        state.upcoming = [
          ...(others ?? []),
          v.parse(savedAppointmentSchema, payload),
        ].sort(
          (first, second) =>
            Date.parse(first.slot.startsAt) - Date.parse(second.slot.startsAt),
        );
      })
      .addMatcher(
        transitionAppointment.matchFulfilled,
        (state, { payload }) => {
          const saved = state.upcoming?.find(({ id }) => id === payload.id);
          if (saved) {
            Object.assign(saved, v.parse(savedAppointmentSchema, payload));
          }
        },
      )
      .addMatcher(
        childrenApi.endpoints.deleteChild.matchFulfilled,
        (state, { meta }) => {
          for (const filter of ['upcoming', 'past'] as const) {
            state[filter] =
              state[filter]?.filter(
                ({ child }) => child.id !== meta.arg.originalArgs,
              ) ?? null;
          }
        },
      ),
});
