import { expect } from '@playwright/test';
import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { Language } from '../../src/locales/language';
import type { SessionTokens } from '../../src/services/device/tokenStorage';
import { API_URL } from './environment';

export interface Account {
  email: string;
  tokens: SessionTokens;
  /** Sends this account's bearer token and throws on an error response. */
  api: AxiosInstance;
}

export interface Mail {
  subject: string;
  body: string;
}

export interface SignUp {
  region: 'KR' | 'other';
  language: Language;
  timeZone: string;
}

function createApiClient(accessToken?: string): AxiosInstance {
  const client = axios.create({
    baseURL: API_URL,
    proxy: false,
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });
  client.interceptors.response.use(undefined, error => {
    if (isAxiosError(error)) {
      error.message += ` for ${error.config?.url}: ${JSON.stringify(error.response?.data)}`;
    }
    throw error;
  });
  return client;
}

export const anonymousApi = createApiClient();

/** Waits for mail to `email` and removes it from the SMTP catcher. Returns the newest message. */
export async function receiveMail(email: string): Promise<Mail> {
  let messages: Mail[] = [];
  await expect
    .poll(async () => {
      messages = (await anonymousApi.post('/e2e/mail', { email })).data;
      return messages.length;
    }, `mail to ${email}`)
    .toBeGreaterThan(0);
  return messages[messages.length - 1];
}

export async function receiveSignInCode(email: string): Promise<string> {
  const { body } = await receiveMail(email);
  const code = body.match(/\b\d{6}\b/)?.[0];
  if (code === undefined) {
    throw new Error(`The newest mail to ${email} holds no 6-digit code.`);
  }
  return code;
}

/** Signs in with the mailed code. With `signUp`, creates the guardian's account. */
export async function signInThroughApi(
  email: string,
  signUp?: SignUp,
): Promise<Account> {
  await anonymousApi.post('/auth/code', { email });
  const { data } = await anonymousApi.post<SessionTokens>('/auth/verify', {
    email,
    code: await receiveSignInCode(email),
    signUp: signUp && {
      ...signUp,
      consents: { personalData: true, healthData: true },
    },
  });
  const { accessToken, refreshToken } = data;
  return {
    email,
    tokens: { accessToken, refreshToken },
    api: createApiClient(accessToken),
  };
}
