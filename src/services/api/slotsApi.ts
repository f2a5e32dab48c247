import { baseApi } from './baseApi';
import { pageNumberOptions } from './paging';
import type { Page, Schemas } from './types';

export type ScheduleSlot = Schemas['ScheduleSlot'];

/** A coordinator's schedule. Dates are YYYY-MM-DD in Asia/Seoul. */
export const slotsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCoordinatorStatistics: build.query<
      Schemas['CoordinatorStatistics'],
      void
    >({
      query: () => ({ url: '/coordinator/statistics' }),
      providesTags: ['Appointment', 'Slot'],
    }),
    listSlots: build.infiniteQuery<Page<ScheduleSlot>, string, number>({
      infiniteQueryOptions: pageNumberOptions,
      query: ({ queryArg: date, pageParam }) => ({
        url: '/slots',
        params: { date, page: pageParam },
      }),
      providesTags: ['Slot'],
    }),
    listSlotDays: build.query<
      Schemas['SlotDay'][],
      { startDate: string; endDate: string }
    >({
      query: params => ({ url: '/slots/days', params }),
      transformResponse: (page: Page<Schemas['SlotDay']>) => page.results,
      providesTags: ['Slot'],
    }),
    createSlot: build.mutation<Schemas['Slot'], Schemas['NewSlotRequest']>({
      query: data => ({ method: 'POST', url: '/slots', data }),
      invalidatesTags: ['Slot'],
    }),
    deleteSlot: build.mutation<void, string>({
      query: id => ({
        method: 'DELETE',
        url: `/slots/${id}`,
        // A repeat after a lost response finds the slot already deleted.
        validateStatus: status => status === 204 || status === 404,
      }),
      invalidatesTags: ['Slot'],
    }),
    createWeeklySlots: build.mutation<
      Schemas['WeeklyPatternResult'],
      Schemas['WeeklyPatternRequest']
    >({
      query: data => ({ method: 'POST', url: '/slots/weekly-pattern', data }),
      invalidatesTags: ['Slot'],
    }),
  }),
});

export const {
  useGetCoordinatorStatisticsQuery,
  useListSlotsInfiniteQuery,
  useListSlotDaysQuery,
  useCreateSlotMutation,
  useDeleteSlotMutation,
  useCreateWeeklySlotsMutation,
} = slotsApi;
