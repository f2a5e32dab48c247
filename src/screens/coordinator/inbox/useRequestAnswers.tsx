import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionFeedback } from '../../../components/appointments/useActionFeedback';
import { formatClinicDateTime } from '../../../locales/clinicTime';
import {
  type Appointment,
  useTransitionAppointmentMutation,
} from '../../../services/api/appointmentsApi';
import { DeclineSheet } from './DeclineSheet';

export interface RequestAnswers {
  /** The result of the last answer, for the screen's footer. */
  notice: ReactElement | null;
  declineSheet: ReactElement | undefined;
  /** The appointment whose confirmation is in flight. */
  confirmingId: string | undefined;
  /** Returns the response to the last answer while the query's copy is older. */
  getLatestState(appointment: Appointment): Appointment;
  confirmRequest(appointment: Appointment): Promise<void>;
  openDeclineSheet(appointment: Appointment): void;
}

/** Confirm and Decline, held by the screen because a list recycles its cards. */
export function useRequestAnswers(): RequestAnswers {
  const { t } = useTranslation('coordinator');
  const feedback = useActionFeedback();
  const [transitionAppointment, confirmation] =
    useTransitionAppointmentMutation();
  const [answered, setAnswered] = useState<Appointment>();
  const [appointmentToDecline, setAppointmentToDecline] =
    useState<Appointment>();
  const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);

  function reportAnswer(
    appointment: Appointment,
    answer: 'confirmed' | 'declined',
  ): void {
    setAnswered(appointment);
    feedback.showSuccess(
      t(`actions.${answer}`, {
        name: appointment.child.name,
        time: formatClinicDateTime(appointment.slot.startsAt),
      }),
    );
  }

  return {
    notice: feedback.notice,
    // The sheet stays mounted when dismissed, so that reopening it finds the typed reason.
    declineSheet: appointmentToDecline && (
      <DeclineSheet
        key={appointmentToDecline.id}
        appointment={appointmentToDecline}
        isVisible={isDeclineSheetOpen}
        onDeclined={appointment => {
          setIsDeclineSheetOpen(false);
          reportAnswer(appointment, 'declined');
        }}
        onDismiss={() => setIsDeclineSheetOpen(false)}
      />
    ),
    confirmingId: confirmation.isLoading
      ? confirmation.originalArgs?.id
      : undefined,
    getLatestState: appointment =>
      answered?.id === appointment.id &&
      moment(answered.updatedAt).isAfter(appointment.updatedAt)
        ? answered
        : appointment,
    async confirmRequest({ id }) {
      const { data, error } = await transitionAppointment({
        id,
        action: 'confirm',
      });
      if (data) {
        reportAnswer(data, 'confirmed');
      } else {
        feedback.showError(error);
      }
    },
    openDeclineSheet(appointment) {
      setAppointmentToDecline(appointment);
      setIsDeclineSheetOpen(true);
    },
  };
}
