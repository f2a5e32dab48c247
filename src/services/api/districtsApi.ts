import { baseApi } from './baseApi';
import type { Page, Schemas } from './types';

export type District = Schemas['District'];

export const districtsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDistricts: build.query<District[], void>({
      query: () => ({ url: '/districts' }),
      transformResponse: (page: Page<District>) => page.results,
    }),
  }),
});

export const { useListDistrictsQuery } = districtsApi;
