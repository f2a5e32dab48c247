import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeSlotScreen } from '../../components/appointments/FreeSlotScreen';
import { IconCaption } from '../../components/appointments/IconCaption';
import { Card } from '../../components/common/Card';
import { MessageState } from '../../components/common/MessageState';
import type { ScreenProps } from '../../routes/routeParams';
import { useGetClinicQuery } from '../../services/api/clinicsApi';
import { CallButton } from './CallButton';
import { ClinicHeading } from './ClinicHeading';

export function ClinicTimesScreen({
  navigation,
  route,
}: ScreenProps<'ClinicTimes'>): ReactElement {
  const { t } = useTranslation('booking');
  const { data: clinic } = useGetClinicQuery(route.params.clinicId);
  return (
    <FreeSlotScreen
      title={t('times.title')}
      clinicId={route.params.clinicId}
      intro={
        clinic && (
          <Card>
            <ClinicHeading clinic={clinic} />
            {clinic.address !== '' && (
              <IconCaption icon="map-marker-outline" text={clinic.address} />
            )}
          </Card>
        )
      }
      emptyState={
        <MessageState
          icon="calendar-remove-outline"
          title={t('times.emptyTitle')}
          message={t('times.emptyMessage')}
        >
          {clinic && <CallButton phone={clinic.phone} />}
        </MessageState>
      }
      getSubmitLabel={time => t('requestTime', { time })}
      // `pop` returns to a form that is already open, with what was typed in it.
      onSubmit={({ id, startsAt }) =>
        navigation.navigate(
          'BookingForm',
          { ...route.params, slotId: id, startsAt },
          { pop: true },
        )
      }
    />
  );
}
