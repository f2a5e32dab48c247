import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCaption } from '../../../components/appointments/IconCaption';
import { Notice } from '../../../components/common/Notice';
import { formatClinicDateTime } from '../../../locales/clinicTime';
import type { Appointment } from '../../../services/api/appointmentsApi';

/** Who has to answer and by when, or why the appointment was closed. */
export function RequestProgress({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const { t } = useTranslation('coordinator');
  const { status, responseDeadline, closureReason, declineReason } =
    appointment;
  if (closureReason !== null) {
    return (
      <Notice
        tone="neutral"
        icon="message-text-outline"
        message={t(`closure.${closureReason}`, { reason: declineReason ?? '' })}
      />
    );
  }
  if (responseDeadline === null) {
    return null;
  }
  return (
    <IconCaption
      icon="timer-sand"
      text={t(
        status === 'proposed' ? 'inbox.guardianAnswersBy' : 'inbox.answerBy',
        { time: formatClinicDateTime(responseDeadline) },
      )}
    />
  );
}
