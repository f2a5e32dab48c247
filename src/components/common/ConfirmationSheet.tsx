import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmationSheetProps extends Omit<BottomSheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The error of the confirmed request. */
  error?: unknown;
  onConfirm(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={dismissLabel ?? t('cancel')}
            variant="tinted"
            onPress={sheetProps.onDismiss}
          />
        </>
      }
    >
      <AppText isSecondary>{message}</AppText>
      {children}
    </BottomSheet>
  );
}
