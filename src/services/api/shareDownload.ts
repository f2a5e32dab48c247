import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { type AxiosRequestConfig, isAxiosError } from 'axios';

import type { StoreDependencies } from '../../shared/redux/dependencies';
import type { SharedFile } from '../device/fileSharing';
import { type ApiError, toApiError } from './apiError';

/** Downloads a file and opens the share sheet, so that its content never enters the store. */
export async function shareDownload(
  request: AxiosRequestConfig,
  file: Omit<SharedFile, 'content'>,
  { extra, signal }: BaseQueryApi,
): Promise<{ data: null } | { error: ApiError }> {
  const { httpClient, device } = extra as StoreDependencies;
  try {
    const { data: content } = await httpClient.request<ArrayBuffer>({
      ...request,
      responseType: 'arraybuffer',
      signal,
    });
    await device.fileSharing.shareFile({ ...file, content });
    return { data: null };
  } catch (error) {
    if (isAxiosError(error)) {
      return { error: toApiError(error) };
    }
    device.crashReporter.recordError(error);
    return { error: { code: 'share_failed' } };
  }
}
