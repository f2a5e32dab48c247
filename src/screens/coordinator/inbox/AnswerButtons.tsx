import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentButton } from '../../../components/appointments/AppointmentButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import type { Appointment } from '../../../services/api/appointmentsApi';
import { spacing } from '../../../styles/tokens';
import type { RequestAnswers } from './useRequestAnswers';

export function isOpenAppointment({ status }: Appointment): boolean {
  return (
    status === 'requested' || status === 'proposed' || status === 'confirmed'
  );
}

interface AnswerButtonsProps {
  /** An open appointment. Once it has been answered, it can only be declined. */
  appointment: Appointment;
  answers: RequestAnswers;
}

export function AnswerButtons({
  appointment,
  answers,
}: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation('coordinator');
  const navigation = useNavigation();
  const { id, clinicId, status } = appointment;
  const isRequest = status === 'requested';
  const isConfirming = answers.confirmingId === id;
  return (
    <View style={[layoutStyles.wrappingRow, isRequest && styles.requestRow]}>
      <AppointmentButton
        appointment={appointment}
        variant={isRequest ? 'dangerText' : 'dangerOutline'}
        label={t('actions.decline')}
        isDisabled={isConfirming}
        onPress={() => answers.openDeclineSheet(appointment)}
      />
      {isRequest && (
        <>
          <AppointmentButton
            appointment={appointment}
            variant="outline"
            label={t('actions.propose')}
            isDisabled={isConfirming}
            onPress={() =>
              navigation.navigate('ProposeTime', {
                appointmentId: id,
                clinicId,
              })
            }
          />
          <AppointmentButton
            appointment={appointment}
            label={t('actions.confirm')}
            isLoading={isConfirming}
            onPress={() => answers.confirmRequest(appointment)}
          />
        </>
      )}
    </View>
  );
}

// Decline has no outline here, so its padding can overhang. Three English labels then fit 360 points.
const styles = StyleSheet.create({
  requestRow: { marginLeft: -spacing.sm, columnGap: 6 },
});
