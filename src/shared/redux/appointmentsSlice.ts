import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { accountApi } from '../../services/api/accountApi';
import { appointmentsApi } from '../../services/api/appointmentsApi';
import { childrenApi } from '../../services/api/childrenApi';
import { flattenPages } from '../../services/api/paging';
import { isAccountReset } from './accountReset';

/** What an appointment's card shows. Parsing drops the result, the note and the contact details. */
const savedAppointmentSchema = z.object({
  id: z.string(),
  testId: z.string(),
  status: z.enum([
    'requested',
    'confirmed',
    'proposed',
    'declined',
    'cancelled',
    'completed',
  ]),
  child: z.object({ id: z.string(), name: z.string() }),
  clinic: z.object({
    name: z.string(),
    address: z.string(),
    phone: z.string(),
  }),
  slot: z.object({ startsAt: z.string() }),
  requestedStartsAt: z.string(),
  closureReason: z
    .enum([
      'clinicDeclined',
      'requestExpired',
      'proposalExpired',
      'guardianCancelled',
      'proposalRejected',
      'dataDeleted',
    ])
    .nullable(),
  declineReason: z.string().nullable(),
  cancellationDeadline: z.string(),
  responseDeadline: z.string().nullable(),
});

export type SavedAppointment = z.infer<typeof savedAppointmentSchema>;

/** Each list is null until its first response. */
export const appointmentsSchema = z.object({
  accountId: z.string().nullable(),
  upcoming: z.array(savedAppointmentSchema).nullable(),
  past: z.array(savedAppointmentSchema).nullable(),
});

type AppointmentsState = z.infer<typeof appointmentsSchema>;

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
          appointment => savedAppointmentSchema.parse(appointment),
        );
      })
      .addMatcher(bookAppointment.matchFulfilled, (state, { payload }) => {
        const others = state.upcoming?.filter(({ id }) => id !== payload.id);
        state.upcoming = [
          ...(others ?? []),
          savedAppointmentSchema.parse(payload),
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
            Object.assign(saved, savedAppointmentSchema.parse(payload));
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
