import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ConfirmationSheet } from '../../../components/common/ConfirmationSheet';
import type { User } from '../../../services/api/types';
import { useSignOut } from '../useSignOut';

export function SignOutButton({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const [isConfirming, setIsConfirming] = useState(false);
  const { isSigningOut, startSignOut } = useSignOut();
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
        message={t(`signOut.${user.role}`)}
        confirmLabel={t('auth:signOut')}
        onConfirm={startSignOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
