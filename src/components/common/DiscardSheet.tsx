import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  isDirty: boolean;
  isSubmitting: boolean;
}

/** Asks before the user leaves a form with unsaved input. */
export function DiscardSheet({
  isDirty,
  isSubmitting,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  const guard = useDiscardGuard(isDirty, isSubmitting);
  return (
    <ConfirmationSheet
      isDestructive
      isVisible={guard.isConfirming}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      dismissLabel={t('discard.dismiss')}
      onConfirm={guard.confirmDiscard}
      onDismiss={guard.cancelDiscard}
    />
  );
}
