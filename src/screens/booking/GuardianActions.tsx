import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentButton } from '../../components/appointments/AppointmentButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import type { SavedAppointment } from '../../shared/redux/appointmentsSlice';

interface GuardianActionsProps {
  appointment: SavedAppointment;
  isAccepting: boolean;
  onAccept(): void;
  /** Asks to cancel the appointment, or to reject its proposed time. */
  onWithdraw(): void;
}

export function GuardianActions({
  appointment,
  isAccepting,
  onAccept,
  onWithdraw,
}: GuardianActionsProps): ReactElement | null {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  switch (appointment.status) {
    case 'proposed':
      return (
        <View style={layoutStyles.wrappingRow}>
          <AppointmentButton
            appointment={appointment}
            variant="outline"
            label={t('appointments.reject')}
            isDisabled={isAccepting}
            onPress={onWithdraw}
          />
          <AppointmentButton
            appointment={appointment}
            label={t('appointments.accept')}
            isLoading={isAccepting}
            onPress={onAccept}
          />
        </View>
      );
    case 'requested':
    case 'confirmed':
      return (
        <AppointmentButton
          appointment={appointment}
          variant="dangerOutline"
          label={t('appointments.cancel')}
          onPress={onWithdraw}
        />
      );
    case 'declined':
      return (
        <AppointmentButton
          appointment={appointment}
          variant="tinted"
          label={t('findAnotherClinic')}
          onPress={() =>
            navigation.navigate('HospitalList', { testId: appointment.testId })
          }
        />
      );
    default:
      return null;
  }
}
