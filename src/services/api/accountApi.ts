import { baseApi } from './baseApi';
import type { Schemas, User } from './types';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
    }),
    updateUser: build.mutation<User, Schemas['PatchedUserUpdateRequest']>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      // The district and region select clinics, and the time zone moves due dates and reminders.
      invalidatesTags: user => (user ? ['Clinic', 'Child', 'Reminder'] : []),
    }),
  }),
});

export const { useGetUserQuery, useUpdateUserMutation } = accountApi;
