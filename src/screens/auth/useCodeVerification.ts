import { useState } from 'react';

import { resolveLanguage } from '../../locales/language';
import { getErrorCode } from '../../services/api/apiError';
import { useVerifyCodeMutation } from '../../services/api/authApi';
import type { Schemas } from '../../services/api/types';
import { useDevice } from '../../services/device/DeviceContext';
import type { DeviceLocale } from '../../services/device/system';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startSession } from '../../shared/redux/sessionThunks';
import type { Consents } from './consents';

interface CodeVerification {
  /** Signs in. With `consents`, it first creates the account if none exists. */
  submitCode(code: string, consents: Consents | undefined): Promise<void>;
  clearError(): void;
  error: unknown;
  isLoading: boolean;
  /** True once a valid code has shown that the address has no account. */
  isAccountMissing: boolean;
}

function buildSignUp(
  locale: DeviceLocale,
  consents: Consents,
): Schemas['SignUpRequest'] {
  return {
    region: locale.countryCode === 'KR' ? 'KR' : 'other',
    timeZone: locale.timeZone,
    language: resolveLanguage(locale.languageCode),
    consents,
  };
}

export function useCodeVerification(email: string): CodeVerification {
  const dispatch = useAppDispatch();
  const { system } = useDevice();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [isAccountMissing, setIsAccountMissing] = useState(false);

  async function submitCode(
    code: string,
    consents: Consents | undefined,
  ): Promise<void> {
    const signUp = consents && buildSignUp(system.getLocale(), consents);
    const { data, error } = await verifyCode({ email, code, signUp });
    if (data) {
      const { accessToken, refreshToken } = data;
      await dispatch(startSession({ accessToken, refreshToken }));
    } else if (getErrorCode(error) === 'account_not_found') {
      setIsAccountMissing(true);
    }
  }

  return {
    submitCode,
    clearError: verification.reset,
    error:
      getErrorCode(verification.error) === 'account_not_found'
        ? undefined
        : verification.error,
    isLoading: verification.isLoading || verification.isSuccess,
    isAccountMissing,
  };
}
