import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { SessionTokens, TokenStorage } from '../device/tokenStorage';

export const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no bearer token. */
    isAnonymous?: boolean;
    /** Marks the one repeat that follows a token refresh. */
    isRetry?: boolean;
  }
}

interface HttpClientOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** Called when the server refuses the refresh token. */
  onSessionExpired(): void;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Creates the axios instance that adds the bearer token and refreshes it silently. */
export function createHttpClient({
  apiUrl,
  tokenStorage,
  onSessionExpired,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  let pendingRefresh: Promise<void> | undefined;

  async function isCurrentSession(refreshToken: string): Promise<boolean> {
    return (await tokenStorage.loadTokens())?.refreshToken === refreshToken;
  }

  async function refreshTokens(refreshToken: string): Promise<void> {
    try {
      const { data } = await client.post<SessionTokens>(
        '/auth/refresh',
        { refreshToken },
        { isAnonymous: true },
      );
      // A response that arrives after sign-out must not restore the session.
      if (await isCurrentSession(refreshToken)) {
        await tokenStorage.saveTokens(data);
      }
    } catch (error) {
      if (isUnauthorized(error) && (await isCurrentSession(refreshToken))) {
        onSessionExpired();
      }
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  client.interceptors.request.use(async config => {
    const tokens = config.isAnonymous ? null : await tokenStorage.loadTokens();
    if (tokens) {
      config.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    }
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const canRetry = config && !config.isAnonymous && !config.isRetry;
    if (!canRetry || !isUnauthorized(error)) {
      throw error;
    }
    const tokens = await tokenStorage.loadTokens();
    if (tokens === null) {
      throw error;
    }
    pendingRefresh ??= refreshTokens(tokens.refreshToken);
    await pendingRefresh;
    return client.request({ ...config, isRetry: true });
  });

  return client;
}
