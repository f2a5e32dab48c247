import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Notice } from '../../components/common/Notice';
import { formatClinicDateTime } from '../../locales/clinicTime';
import { getErrorCode } from '../../services/api/apiError';
import { useTransitionAppointmentMutation } from '../../services/api/appointmentsApi';
import type { SavedAppointment } from '../../shared/redux/appointmentsSlice';
import { useIsOnline } from '../../shared/redux/hooks';
import { CallButton } from './CallButton';
import { isCancellationCertainlyLate } from './cancellationRule';

interface WithdrawalSheetProps {
  appointment: SavedAppointment;
  onWithdrawn(): void;
  onDismiss(): void;
}

/** Confirms cancelling an appointment or rejecting a proposal. A late cancellation is explained instead. */
export function WithdrawalSheet({
  appointment,
  onWithdrawn,
  onDismiss,
}: WithdrawalSheetProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const isOnline = useIsOnline();
  const [transitionAppointment, { error, isLoading }] =
    useTransitionAppointmentMutation();
  const { id, status, child, clinic, slot } = appointment;
  const action = status === 'proposed' ? 'reject' : 'cancel';
  const isBlocked =
    (action === 'cancel' &&
      isCancellationCertainlyLate(appointment.cancellationDeadline)) ||
    getErrorCode(error) === 'cancellation_deadline_passed';
  const sheet = isBlocked ? 'blockedSheet' : (`${action}Sheet` as const);

  async function withdrawAppointment(): Promise<void> {
    const { data } = await transitionAppointment({ id, action });
    if (data) {
      onWithdrawn();
    }
  }

  // Both states share one sheet, since iOS cannot present a modal while another is closing.
  return (
    <BottomSheet
      isVisible
      title={t(`${sheet}.title`)}
      onDismiss={onDismiss}
      footer={
        <>
          {isBlocked ? (
            <CallButton phone={clinic.phone} />
          ) : (
            <>
              <ErrorNotice error={error} />
              <Button
                variant="danger"
                label={t(`${action}Sheet.confirm`)}
                isDisabled={!isOnline}
                isLoading={isLoading}
                onPress={withdrawAppointment}
              />
            </>
          )}
          <Button
            variant="tinted"
            label={isBlocked ? t('common:close') : t(`${action}Sheet.dismiss`)}
            onPress={onDismiss}
          />
        </>
      }
    >
      {isBlocked ? (
        <Notice
          isAlert
          tone="warning"
          icon="clock-alert-outline"
          message={t('blockedSheet.message', { clinic: clinic.name })}
        />
      ) : (
        <AppText isSecondary>
          {t(`${action}Sheet.message`, {
            name: child.name,
            clinic: clinic.name,
            time: formatClinicDateTime(slot.startsAt),
          })}
        </AppText>
      )}
    </BottomSheet>
  );
}
