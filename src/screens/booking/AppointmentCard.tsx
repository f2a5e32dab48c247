import moment from 'moment';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentStatusBadge } from '../../components/appointments/AppointmentStatusBadge';
import { BadgeRow } from '../../components/appointments/BadgeRow';
import { IconCaption } from '../../components/appointments/IconCaption';
import { PhoneRow } from '../../components/appointments/PhoneRow';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Divider } from '../../components/common/Divider';
import { Notice } from '../../components/common/Notice';
import { formatClinicDateTime } from '../../locales/clinicTime';
import type { SavedAppointment } from '../../shared/redux/appointmentsSlice';

/** The deadline that matters next in an open appointment. */
function Deadline({
  appointment,
}: {
  appointment: SavedAppointment;
}): ReactElement | null {
  const { t } = useTranslation('booking');
  const { status, responseDeadline, cancellationDeadline } = appointment;
  if (responseDeadline !== null) {
    const key = status === 'proposed' ? 'answerBy' : 'clinicAnswersBy';
    return (
      <IconCaption
        icon="timer-sand"
        text={t(`appointments.${key}`, {
          time: formatClinicDateTime(responseDeadline),
        })}
      />
    );
  }
  if (status !== 'confirmed') {
    return null;
  }
  return (
    <IconCaption
      icon="information-outline"
      text={
        moment().isAfter(cancellationDeadline)
          ? t('appointments.cancelByPhone')
          : t('appointments.cancelUntil', {
              time: formatClinicDateTime(cancellationDeadline),
            })
      }
    />
  );
}

interface AppointmentCardProps {
  appointment: SavedAppointment;
  /** The guardian's actions. */
  children?: ReactNode;
}

export function AppointmentCard({
  appointment,
  children,
}: AppointmentCardProps): ReactElement {
  const { t } = useTranslation('booking');
  const { status, child, clinic, slot, closureReason } = appointment;
  const isProposed = status === 'proposed';
  return (
    <Card>
      <BadgeRow badge={<AppointmentStatusBadge status={status} />}>
        <AppText variant="caption" isSecondary>
          {child.name}
        </AppText>
        <AppText role="heading" variant="heading">
          {clinic.name}
        </AppText>
      </BadgeRow>
      <Divider />
      {isProposed && (
        <DetailRow
          isSuperseded
          icon="calendar-remove-outline"
          label={t('appointments.requestedTime')}
          value={formatClinicDateTime(appointment.requestedStartsAt)}
        />
      )}
      <DetailRow
        icon="calendar-clock-outline"
        label={t(
          isProposed ? 'appointments.proposedTime' : 'appointments.time',
        )}
        value={formatClinicDateTime(slot.startsAt)}
      />
      {clinic.phone !== '' && <PhoneRow phone={clinic.phone} />}
      {status === 'confirmed' && clinic.address !== '' && (
        <DetailRow
          icon="map-marker-outline"
          label={t('appointments.address')}
          value={clinic.address}
        />
      )}
      <Deadline appointment={appointment} />
      {closureReason !== null && (
        <Notice
          tone="neutral"
          icon="message-text-outline"
          message={t(`closure.${closureReason}`, {
            reason: appointment.declineReason ?? '',
          })}
        />
      )}
      {children}
    </Card>
  );
}
