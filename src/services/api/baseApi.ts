import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import type { StoreDependencies } from '../../shared/redux/dependencies';
import { type ApiError, toApiError } from './apiError';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  config,
  { extra, signal },
) => {
  const { httpClient } = extra as StoreDependencies;
  try {
    const response = await httpClient.request({ ...config, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each resource's file adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: [
    'User',
    'Child',
    'VisionTest',
    'Reminder',
    'Clinic',
    'Slot',
    'Appointment',
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
