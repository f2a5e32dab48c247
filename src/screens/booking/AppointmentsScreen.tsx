import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionFeedback } from '../../components/appointments/useActionFeedback';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { PagedList } from '../../components/common/PagedList';
import { PillTabs } from '../../components/common/PillTabs';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { formatClinicDateTime } from '../../locales/clinicTime';
import type { ScreenProps } from '../../routes/routeParams';
import {
  type AppointmentFilter,
  useListAppointmentsInfiniteQuery,
  useTransitionAppointmentMutation,
} from '../../services/api/appointmentsApi';
import type { SavedAppointment } from '../../shared/redux/appointmentsSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { AppointmentCard } from './AppointmentCard';
import { GuardianActions } from './GuardianActions';
import { WithdrawalSheet } from './WithdrawalSheet';

const FILTERS = ['upcoming', 'past'] as const;

export function AppointmentsScreen({
  navigation,
}: ScreenProps<'Appointments'>): ReactElement {
  const { t } = useTranslation('booking');
  const feedback = useActionFeedback();
  const [filter, setFilter] = useState<AppointmentFilter>('upcoming');
  const [appointmentToWithdraw, setAppointmentToWithdraw] =
    useState<SavedAppointment>();
  const query = useListAppointmentsInfiniteQuery(filter, {
    refetchOnMountOrArgChange: true,
  });
  const appointments = useAppSelector(state => state.appointments[filter]);
  const [transitionAppointment, acceptance] =
    useTransitionAppointmentMutation();

  async function acceptProposal(id: string): Promise<void> {
    const { data, error } = await transitionAppointment({
      id,
      action: 'accept',
    });
    if (data) {
      feedback.showSuccess(
        t('appointments.accepted', {
          time: formatClinicDateTime(data.slot.startsAt),
        }),
      );
    } else {
      feedback.showError(error);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('appointments.title')} />}
      footer={feedback.notice}
    >
      <PagedList
        query={query}
        items={appointments}
        header={
          <PillTabs
            tabs={FILTERS.map(value => ({
              value,
              label: t(`appointments.${value}`),
            }))}
            selectedValue={filter}
            onSelect={setFilter}
          />
        }
        emptyState={
          <MessageState
            title={t(`appointments.empty.${filter}.title`)}
            message={t(`appointments.empty.${filter}.message`)}
          >
            {filter === 'upcoming' && (
              <Button
                icon="hospital-building"
                label={t('appointments.findClinic')}
                onPress={() => navigation.navigate('HospitalList')}
              />
            )}
          </MessageState>
        }
        renderItem={appointment => (
          <AppointmentCard appointment={appointment}>
            <GuardianActions
              appointment={appointment}
              isAccepting={
                acceptance.isLoading &&
                acceptance.originalArgs?.id === appointment.id
              }
              onAccept={() => acceptProposal(appointment.id)}
              onWithdraw={() => setAppointmentToWithdraw(appointment)}
            />
          </AppointmentCard>
        )}
      />
      {appointmentToWithdraw && (
        <WithdrawalSheet
          appointment={appointmentToWithdraw}
          onWithdrawn={() => {
            setAppointmentToWithdraw(undefined);
            feedback.showSuccess(t('appointments.cancelled'));
          }}
          onDismiss={() => setAppointmentToWithdraw(undefined)}
        />
      )}
    </Screen>
  );
}
