import { baseApi } from './baseApi';
import type { Child, Page, Schemas } from './types';

export const childrenApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listChildren: build.query<Child[], void>({
      query: () => ({ url: '/children' }),
      transformResponse: (page: Page<Child>) => page.results,
      providesTags: ['Child'],
    }),
    createChild: build.mutation<Child, Schemas['ChildCreateRequest']>({
      query: data => ({ method: 'POST', url: '/children', data }),
      invalidatesTags: ['Child', 'Reminder'],
    }),
    updateChild: build.mutation<
      Child,
      Schemas['PatchedChildUpdateRequest'] & { id: string }
    >({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/children/${id}`,
        data,
      }),
      // A corrected birth date makes the server score the tests again.
      invalidatesTags: ['Child', 'VisionTest', 'Reminder', 'Appointment'],
    }),
    deleteChild: build.mutation<void, string>({
      query: id => ({
        method: 'DELETE',
        url: `/children/${id}`,
        // A repeat after a lost response finds the child already deleted.
        validateStatus: status => status === 204 || status === 404,
      }),
      invalidatesTags: ['Child', 'Reminder', 'Appointment'],
    }),
  }),
});

export const {
  useListChildrenQuery,
  useCreateChildMutation,
  useUpdateChildMutation,
  useDeleteChildMutation,
} = childrenApi;
