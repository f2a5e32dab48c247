import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/common/Button';
import { useDevice } from '../../services/device/DeviceContext';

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
  const { system } = useDevice();
  if (phone === '') {
    return null;
  }
  return (
    <Button
      icon="phone-outline"
      variant={variant}
      label={t('callNumber', { phone })}
      onPress={() => system.dialPhoneNumber(phone)}
    />
  );
}
