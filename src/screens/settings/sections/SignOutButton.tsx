import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ConfirmationSheet } from '../../../components/common/ConfirmationSheet';
import type { User } from '../../../services/api/types';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectHasUnsentTests } from '../../../shared/redux/unsentTestsSlice';
import { useSignOut } from '../useSignOut';

export function SignOutButton({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'screening']);
  const [isConfirming, setIsConfirming] = useState(false);
  const { isSigningOut, startSignOut } = useSignOut();
  const hasUnsentTests = useAppSelector(selectHasUnsentTests);
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t('auth:signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={isSigningOut}
        title={t('signOut.title')}
        message={t(
          hasUnsentTests
            ? 'screening:unsent.signOutWarning'
            : `signOut.${user.role}`,
        )}
        confirmLabel={t('auth:signOut')}
        onConfirm={startSignOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
