import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import type { Consents } from './consents';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';
import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

export type AuthRouteParams = {
  SignIn: undefined;
  /** `consents` is set when the user chose to create an account. */
  VerifyCode: { email: string; consents?: Consents };
  AccountLoading: undefined;
  PrivacyNotice: undefined;
};

export function renderAuthRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </>
  );
}

export function renderAccountLoadingRoutes(): ReactElement {
  return (
    <Stack.Screen
      name="AccountLoading"
      component={AccountLoadingScreen}
      options={{ animation: 'fade' }}
    />
  );
}

export function renderPrivacyRoutes(): ReactElement {
  return <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />;
}
