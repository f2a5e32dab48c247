import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/common/Button';
import { useDialer } from '../../hooks/useDialer';

interface CallButtonProps {
  /** Empty when the clinic publishes no number, which hides the button. */
  phone: string;
  variant?: ButtonVariant;
}

export function CallButton({
  phone,
  variant,
}: CallButtonProps): ReactElement | null {
  const { t } = useTranslation('booking');
  const dialPhoneNumber = useDialer();
  if (phone === '') {
    return null;
  }
  return (
    <Button
      icon="phone-outline"
      variant={variant}
      label={t('callNumber', { phone })}
      onPress={() => dialPhoneNumber(phone)}
    />
  );
}
