import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ConfirmationSheet } from '../../../components/common/ConfirmationSheet';
import { Icon } from '../../../components/common/Icon';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { useRequestDeletionMutation } from '../../../services/api/privacyApi';
import { useUser } from '../../../shared/redux/hooks';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { ExportRow } from '../sections/ExportRow';

const CONSEQUENCES_BY_ROLE = {
  guardian: [
    { key: 'data', icon: 'eye-off-outline' },
    { key: 'appointments', icon: 'calendar-remove-outline' },
    { key: 'reminders', icon: 'bell-off-outline' },
    { key: 'irreversible', icon: 'alert-outline' },
  ],
  coordinator: [
    { key: 'inbox', icon: 'inbox-remove-outline' },
    { key: 'clinic', icon: 'hospital-building' },
    { key: 'irreversible', icon: 'alert-outline' },
  ],
} as const;

export function DeletionRequestScreen(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const warningColor = useTheme().colors.warning.foreground;
  const styles = useStyles();
  const user = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  // On success the cache marks the account, and the navigator replaces every screen.
  const [requestDeletion, { isLoading, error, reset }] =
    useRequestDeletionMutation();
  if (user === null) {
    return null;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('label')} />}
      footer={
        <Button
          variant="danger"
          label={t('request')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollContent>
        <AppText role="heading" variant="title">
          {t('heading')}
        </AppText>
        <AppText isSecondary>{t('message', { email: user.email })}</AppText>
        <View style={styles.consequences}>
          <AppText role="heading" variant="heading" color={warningColor}>
            {t('consequencesTitle')}
          </AppText>
          {CONSEQUENCES_BY_ROLE[user.role].map(({ key, icon }) => (
            <View key={key} style={styles.consequence}>
              <Icon name={icon} color={warningColor} />
              <AppText color={warningColor} style={layoutStyles.fill}>
                {t(`consequences.${key}`)}
              </AppText>
            </View>
          ))}
        </View>
        {user.role === 'guardian' && (
          <Card isList>
            <ExportRow />
          </Card>
        )}
      </ScrollContent>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={isLoading}
        error={error}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        dismissLabel={t('dismiss')}
        onConfirm={() => requestDeletion()}
        onDismiss={() => {
          setIsConfirming(false);
          reset();
        }}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  consequences: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.warning.background,
  },
  consequence: { flexDirection: 'row', gap: spacing.md },
}));
