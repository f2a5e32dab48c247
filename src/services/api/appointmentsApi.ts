import { fromByteArray } from 'base64-js';

import { baseApi } from './baseApi';
import { pageNumberOptions } from './paging';
import type { Page, Schemas } from './types';

export type Appointment = Schemas['Appointment'];
export type AppointmentFilter = 'upcoming' | 'past';
export type InboxFilter = AppointmentFilter | 'requests';

export type AppointmentTransition = { id: string } & (
  | { action: 'cancel' | 'accept' | 'reject' | 'confirm'; data?: undefined }
  | { action: 'propose'; data: Schemas['ProposalRequest'] }
  | { action: 'decline'; data: Schemas['DeclineRequest'] }
);

/** Any change to an appointment can also take or free a slot, and add or remove a reminder. */
export const APPOINTMENT_CHANGE_TAGS = [
  'Appointment',
  'Slot',
  'Reminder',
] as const;

export const appointmentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** A guardian's appointments, which `appointmentsSlice` saves on the phone. */
    listAppointments: build.infiniteQuery<
      Page<Appointment>,
      AppointmentFilter,
      number
    >({
      infiniteQueryOptions: pageNumberOptions,
      query: ({ queryArg: filter, pageParam }) => ({
        url: '/appointments',
        params: { filter, page: pageParam },
      }),
      providesTags: ['Appointment'],
    }),
    /** A clinic's appointments. They hold other families' health data and are never saved. */
    listInbox: build.infiniteQuery<
      Page<Appointment>,
      { filter: InboxFilter; search: string },
      number
    >({
      infiniteQueryOptions: pageNumberOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/appointments',
        params: { ...queryArg, page: pageParam },
      }),
      providesTags: ['Appointment'],
    }),
    getAppointment: build.query<Appointment, string>({
      query: id => ({ url: `/appointments/${id}` }),
      providesTags: ['Appointment'],
    }),
    bookAppointment: build.mutation<Appointment, Schemas['BookingRequest']>({
      query: data => ({ method: 'POST', url: '/appointments', data }),
      invalidatesTags: APPOINTMENT_CHANGE_TAGS,
    }),
    transitionAppointment: build.mutation<Appointment, AppointmentTransition>({
      query: ({ id, action, data }) => ({
        method: 'POST',
        url: `/appointments/${id}/${action}`,
        data,
      }),
      // Also applied after a 409, which means that the screen shows a stale state.
      invalidatesTags: APPOINTMENT_CHANGE_TAGS,
    }),
    listSharedPhotos: build.query<Schemas['SharedPhoto'][], string>({
      query: appointmentId => ({
        url: `/appointments/${appointmentId}/photos`,
      }),
      transformResponse: (page: Page<Schemas['SharedPhoto']>) => page.results,
      providesTags: ['Appointment'],
    }),
    /** Returns a data URI, so that the bearer token is sent and no image cache keeps the JPEG. */
    getSharedPhotoUri: build.query<
      string,
      { appointmentId: string; photoId: string }
    >({
      query: ({ appointmentId, photoId }) => ({
        url: `/appointments/${appointmentId}/photos/${photoId}`,
        responseType: 'arraybuffer',
      }),
      transformResponse: (jpeg: ArrayBuffer) =>
        `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useListAppointmentsInfiniteQuery,
  useListInboxInfiniteQuery,
  useGetAppointmentQuery,
  useBookAppointmentMutation,
  useTransitionAppointmentMutation,
  useListSharedPhotosQuery,
  useGetSharedPhotoUriQuery,
} = appointmentsApi;
