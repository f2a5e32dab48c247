import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Mascot } from '../../components/common/Mascot';
import { PillTabs } from '../../components/common/PillTabs';
import { TextField } from '../../components/common/TextField';
import { resolveLanguage } from '../../locales/language';
import type { ScreenProps } from '../../routes/routeParams';
import { getFieldErrorCode } from '../../services/api/apiError';
import { useRequestCodeMutation } from '../../services/api/authApi';
import { useTheme } from '../../styles/theme';
import { AuthLayout } from './AuthLayout';
import { ConsentList } from './ConsentList';
import { hasAllConsents, NO_CONSENTS } from './consents';

const MODES = ['signIn', 'createAccount'] as const;

// The server checks the address in full.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.regex(EMAIL_PATTERN),
);

const consentsSchema = v.object({
  personalData: v.boolean(),
  healthData: v.boolean(),
});

const signInSchema = v.variant('mode', [
  v.object({
    mode: v.literal('signIn'),
    email: emailSchema,
    consents: consentsSchema,
  }),
  v.object({
    mode: v.literal('createAccount'),
    email: emailSchema,
    consents: v.pipe(consentsSchema, v.check(hasAllConsents)),
  }),
]);

type SignInFormValues = v.InferOutput<typeof signInSchema>;

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t, i18n } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const [requestCode, request] = useRequestCodeMutation();
  const { control, handleSubmit, setValue, watch } = useForm<SignInFormValues>({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { mode: 'signIn', email: '', consents: NO_CONSENTS },
  });
  const mode = watch('mode');
  const isEmailRefused =
    getFieldErrorCode(request.error, 'email') !== undefined;
  const requestError = isEmailRefused ? undefined : request.error;

  const submitForm = handleSubmit(async ({ email, consents }) => {
    const language = resolveLanguage(i18n.language);
    const { error } = await requestCode({ email, language });
    if (error === undefined) {
      navigation.navigate('VerifyCode', {
        email,
        consents: mode === 'createAccount' ? consents : undefined,
      });
    }
  });

  return (
    <AuthLayout
      brand={
        <View style={layoutStyles.row}>
          <Mascot size={64} />
          <AppText variant="title" color={colors.primary}>
            {t('common:appName')}
          </AppText>
        </View>
      }
      title={t('headline')}
      subtitle={<AppText isSecondary>{t('tagline')}</AppText>}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button
            label={requestError ? t('common:tryAgain') : t('sendCode')}
            isLoading={request.isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <PillTabs
        isOnSurface
        tabs={MODES.map(value => ({ value, label: t(value) }))}
        selectedValue={mode}
        onSelect={value => setValue('mode', value)}
      />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            hint={t('email.hint')}
            error={
              fieldState.invalid || isEmailRefused
                ? t('email.invalid')
                : undefined
            }
            value={field.value}
            onChangeText={email => {
              field.onChange(email);
              if (isEmailRefused) {
                request.reset();
              }
            }}
            onSubmitEditing={mode === 'signIn' ? submitForm : undefined}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
          />
        )}
      />
      {mode === 'createAccount' && (
        <Controller
          control={control}
          name="consents"
          render={({ field, fieldState }) => (
            <ConsentList
              consents={field.value}
              hasError={fieldState.invalid}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </AuthLayout>
  );
}
