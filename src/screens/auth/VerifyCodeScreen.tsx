import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FieldError } from '../../components/common/Field';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Mascot } from '../../components/common/Mascot';
import { Notice } from '../../components/common/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { resolveLanguage } from '../../locales/language';
import type { ScreenProps } from '../../routes/routeParams';
import { getErrorCode } from '../../services/api/apiError';
import { useRequestCodeMutation } from '../../services/api/authApi';
import { getErrorMessage } from '../../services/api/errorMessages';
import { AuthLayout } from './AuthLayout';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ConsentList } from './ConsentList';
import { hasAllConsents, NO_CONSENTS } from './consents';
import { ResendButton } from './ResendButton';
import { useCodeVerification } from './useCodeVerification';

export function VerifyCodeScreen({
  navigation,
  route,
}: ScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const { t, i18n } = useTranslation(['auth', 'common', 'errors']);
  const [code, setCode] = useState('');
  const [consents, setConsents] = useState(
    route.params.consents ?? NO_CONSENTS,
  );
  const [openedAt] = useState(Date.now);
  const [requestCode, resend] = useRequestCodeMutation();
  const verification = useCodeVerification(email);
  const { error, isAccountMissing } = verification;
  useAnnouncement(resend.isSuccess ? t('code.sentAgain') : null);

  const grantedConsents = hasAllConsents(consents) ? consents : undefined;
  const isCodeRefused = getErrorCode(error)?.startsWith('code_') ?? false;
  const requestError = isCodeRefused ? undefined : error;
  const submitLabel = isAccountMissing
    ? t('createAccount')
    : t('common:continue');

  function handleCodeChange(nextCode: string): void {
    if (nextCode === code || verification.isLoading) {
      return;
    }
    setCode(nextCode);
    verification.clearError();
    if (nextCode.length === CODE_LENGTH) {
      Keyboard.dismiss();
      verification.submitCode(nextCode, grantedConsents);
    }
  }

  function resendCode(): void {
    setCode('');
    verification.clearError();
    requestCode({ email, language: resolveLanguage(i18n.language) });
  }

  return (
    <AuthLayout
      brand={<Mascot size={64} />}
      title={t('code.title')}
      subtitle={
        <View>
          <AppText isSecondary>{t('code.sentTo')}</AppText>
          <View style={layoutStyles.row}>
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={1.4}
              style={layoutStyles.shrink}
            >
              {email}
            </AppText>
            <Button
              isCompact
              variant="text"
              label={t('common:edit')}
              accessibilityLabel={t('code.editEmail')}
              onPress={navigation.goBack}
            />
          </View>
        </View>
      }
      footer={
        <>
          <ErrorNotice error={requestError ?? resend.error} />
          <Button
            label={requestError ? t('common:tryAgain') : submitLabel}
            isDisabled={
              code.length < CODE_LENGTH ||
              isCodeRefused ||
              (isAccountMissing && !grantedConsents)
            }
            isLoading={verification.isLoading}
            onPress={() => verification.submitCode(code, grantedConsents)}
          />
        </>
      }
    >
      <CodeInput
        code={code}
        isInvalid={isCodeRefused}
        onChange={handleCodeChange}
      />
      {isCodeRefused && <FieldError message={getErrorMessage(error)} />}
      {!isCodeRefused && !isAccountMissing && (
        <AppText variant="caption" isSecondary>
          {resend.isSuccess ? t('code.sentAgain') : t('code.hint')}
        </AppText>
      )}
      {isAccountMissing && (
        <>
          <Notice
            isAlert
            tone="warning"
            icon="account-question-outline"
            title={t('errors:account_not_found')}
            message={t('code.offerAccount')}
          />
          <ConsentList consents={consents} onChange={setConsents} />
        </>
      )}
      <ResendButton
        sentAt={resend.fulfilledTimeStamp ?? openedAt}
        isLoading={resend.isLoading}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
