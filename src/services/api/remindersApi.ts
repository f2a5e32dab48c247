import { baseApi } from './baseApi';
import type { Page, Schemas } from './types';

export type Reminder = Schemas['Reminder'];

export const remindersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The first page, soonest first. It holds more reminders than a phone can schedule. */
    listReminders: build.query<Reminder[], void>({
      query: () => ({ url: '/reminders' }),
      transformResponse: (page: Page<Reminder>) => page.results,
      providesTags: ['Reminder'],
    }),
  }),
});

export const { useListRemindersQuery } = remindersApi;
