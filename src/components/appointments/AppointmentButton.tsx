import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClinicDateTime } from '../../locales/clinicTime';
import { useIsOnline } from '../../shared/redux/hooks';
import { Button, type ButtonVariant } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';

interface AppointmentButtonProps {
  appointment: { child: { name: string }; slot: { startsAt: string } };
  label: string;
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** An action on one appointment among many. Its accessible name says which, and it needs a connection. */
export function AppointmentButton({
  appointment,
  isDisabled = false,
  ...buttonProps
}: AppointmentButtonProps): ReactElement {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  return (
    <Button
      {...buttonProps}
      isCompact
      accessibilityLabel={t('appointments.actionLabel', {
        action: buttonProps.label,
        name: appointment.child.name,
        time: formatClinicDateTime(appointment.slot.startsAt),
      })}
      isDisabled={isDisabled || !isOnline}
      style={layoutStyles.grow}
    />
  );
}
