import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeSlotScreen } from '../../../components/appointments/FreeSlotScreen';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { MessageState } from '../../../components/common/MessageState';
import { formatClinicDateTime } from '../../../locales/clinicTime';
import type { ScreenProps } from '../../../routes/routeParams';
import {
  useGetAppointmentQuery,
  useTransitionAppointmentMutation,
} from '../../../services/api/appointmentsApi';

export function ProposeTimeScreen({
  navigation,
  route,
}: ScreenProps<'ProposeTime'>): ReactElement {
  const { appointmentId, clinicId } = route.params;
  const { t } = useTranslation('coordinator');
  const { data: appointment } = useGetAppointmentQuery(appointmentId);
  const [transitionAppointment, { error, isLoading, isSuccess }] =
    useTransitionAppointmentMutation();

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <FreeSlotScreen
      title={t('actions.propose')}
      clinicId={clinicId}
      intro={
        appointment && (
          <Card>
            <AppText variant="bodyStrong">
              {t('propose.intro', {
                name: appointment.child.name,
                time: formatClinicDateTime(appointment.requestedStartsAt),
              })}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t('propose.hint')}
            </AppText>
          </Card>
        )
      }
      emptyState={
        <MessageState
          icon="calendar-remove-outline"
          title={t('propose.emptyTitle')}
          message={t('propose.emptyMessage')}
        >
          <Button
            label={t('inbox.manageSlots')}
            onPress={() => navigation.navigate('Slots')}
          />
        </MessageState>
      }
      getSubmitLabel={time => t('propose.submit', { time })}
      isSubmitting={isLoading}
      submitError={error}
      onSubmit={slot =>
        transitionAppointment({
          id: appointmentId,
          action: 'propose',
          data: { slotId: slot.id },
        })
      }
    />
  );
}
