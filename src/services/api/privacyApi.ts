import { baseApi } from './baseApi';
import { shareDownload } from './shareDownload';
import type { Schemas } from './types';

export const privacyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDeletion: build.query<Schemas['Deletion'], void>({
      query: () => ({ url: '/me/deletion' }),
    }),
    requestDeletion: build.mutation<Schemas['Deletion'], void>({
      query: () => ({ method: 'POST', url: '/me/deletion' }),
    }),
    shareExport: build.mutation<null, { fileName: string }>({
      queryFn: ({ fileName }, api) =>
        shareDownload(
          { url: '/me/export' },
          { fileName, mimeType: 'application/json' },
          api,
        ),
    }),
  }),
});

export const {
  useGetDeletionQuery,
  useRequestDeletionMutation,
  useShareExportMutation,
} = privacyApi;
