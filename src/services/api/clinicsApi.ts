import { baseApi } from './baseApi';
import { pageNumberOptions } from './paging';
import type { Page, Schemas } from './types';

export type Clinic = Schemas['Clinic'];
export type NearbyClinic = Schemas['NearbyClinic'];
export type Slot = Schemas['Slot'];

export const clinicsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listClinics: build.infiniteQuery<
      Page<NearbyClinic>,
      /** The server reads the district from the account. `districtCode` only keys the cache. */
      { districtCode: string; pediatric: boolean | undefined },
      number
    >({
      infiniteQueryOptions: pageNumberOptions,
      query: ({ queryArg: { pediatric }, pageParam }) => ({
        url: '/clinics',
        params: { pediatric, page: pageParam },
      }),
      providesTags: ['Clinic', 'Slot'],
    }),
    getClinic: build.query<Clinic, string>({
      query: clinicId => ({ url: `/clinics/${clinicId}` }),
      providesTags: ['Clinic'],
    }),
    listFreeSlots: build.infiniteQuery<Page<Slot>, string, number>({
      infiniteQueryOptions: pageNumberOptions,
      query: ({ queryArg: clinicId, pageParam }) => ({
        url: `/clinics/${clinicId}/slots`,
        params: { page: pageParam },
      }),
      providesTags: ['Slot'],
    }),
  }),
});

export const {
  useListClinicsInfiniteQuery,
  useGetClinicQuery,
  useListFreeSlotsInfiniteQuery,
} = clinicsApi;
