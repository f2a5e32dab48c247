import { baseApi } from './baseApi';
import type { Schemas } from './types';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, Schemas['SignInCodeRequest']>({
      query: data => ({
        method: 'POST',
        url: '/auth/code',
        data,
        isAnonymous: true,
      }),
    }),
    verifyCode: build.mutation<
      Schemas['SessionTokens'],
      Schemas['VerifyCodeRequest']
    >({
      query: data => ({
        method: 'POST',
        url: '/auth/verify',
        data,
        isAnonymous: true,
      }),
    }),
    revokeSession: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out' }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;
