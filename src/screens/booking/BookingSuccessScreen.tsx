import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../routes/routeParams';
import { useGetAppointmentQuery } from '../../services/api/appointmentsApi';
import { useAppSelector } from '../../shared/redux/hooks';
import { AppointmentCard } from './AppointmentCard';
import { BookingStepper } from './BookingStepper';

export function BookingSuccessScreen({
  navigation,
  route,
}: ScreenProps<'BookingSuccess'>): ReactElement {
  const { appointmentId } = route.params;
  const { t } = useTranslation(['booking', 'common']);
  const { data, refetch } = useGetAppointmentQuery(appointmentId);
  const savedAppointment = useAppSelector(state =>
    state.appointments.upcoming?.find(({ id }) => id === appointmentId),
  );
  const appointment = data ?? savedAppointment;
  const status = appointment?.status ?? 'requested';
  const stage =
    status === 'requested' || status === 'confirmed' ? status : 'changed';
  const title = t(`success.${stage}.title`);
  useAnnouncement(title);

  return (
    <Screen
      header={
        <ScreenHeader title={t('success.header')} exit="close">
          <BookingStepper step="sent" />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('success.viewAppointments')}
          onPress={() => navigation.replace('Appointments')}
        />
      }
    >
      <ScrollContent onRefresh={refetch}>
        <MessageState
          icon={stage === 'changed' ? 'bell-ring-outline' : 'check-bold'}
          tone={stage === 'changed' ? 'caution' : 'success'}
          title={title}
          message={t(`success.${stage}.message`)}
        />
        {appointment && <AppointmentCard appointment={appointment} />}
      </ScrollContent>
    </Screen>
  );
}
