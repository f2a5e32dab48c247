import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentStatusBadge } from '../../../components/appointments/AppointmentStatusBadge';
import { BadgeRow } from '../../../components/appointments/BadgeRow';
import { PhoneRow } from '../../../components/appointments/PhoneRow';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Divider } from '../../../components/common/Divider';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Notice } from '../../../components/common/Notice';
import { getAgeInYears } from '../../../domain/age';
import { formatClinicDateTime } from '../../../locales/clinicTime';
import { formatDate } from '../../../locales/formats';
import type { Appointment } from '../../../services/api/appointmentsApi';
import { RequestProgress } from './RequestProgress';
import { SectionCard } from './SectionCard';

/** The child, the time, and how to reach the guardian. */
export function PatientCards({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const { status, child, slot, guardianContact, note } = appointment;
  return (
    <>
      <Card>
        <View style={layoutStyles.row}>
          <Avatar id={child.id} name={child.name} />
          <BadgeRow badge={<AppointmentStatusBadge status={status} />}>
            <AppText role="heading" variant="heading">
              {child.name}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t('common:age', {
                count: getAgeInYears(child.birthDate, Date.now()),
              })}
              {child.sex !== null && ` · ${t(`detail.${child.sex}`)}`}
            </AppText>
          </BadgeRow>
        </View>
        <Divider />
        <DetailRow
          icon="calendar-clock-outline"
          label={t('detail.time')}
          value={formatClinicDateTime(slot.startsAt)}
        />
        {appointment.proposedStartsAt !== null && (
          <DetailRow
            isSuperseded
            icon="calendar-remove-outline"
            label={t('detail.requestedTime')}
            value={formatClinicDateTime(appointment.requestedStartsAt)}
          />
        )}
        <DetailRow
          icon="cake-variant-outline"
          label={t('detail.birthDate')}
          value={formatDate(child.birthDate)}
        />
        <DetailRow
          icon="glasses"
          label={t('detail.wearsGlasses')}
          value={t(child.wearsGlasses ? 'detail.yes' : 'detail.no')}
        />
        <RequestProgress appointment={appointment} />
      </Card>
      <SectionCard title={t('detail.contact')}>
        {guardianContact.phone !== '' && (
          <PhoneRow phone={guardianContact.phone} />
        )}
        <DetailRow
          icon="email-outline"
          label={t('detail.email')}
          value={guardianContact.email}
        />
        {note !== '' && (
          <Notice
            tone="neutral"
            icon="message-text-outline"
            title={t('detail.note')}
            message={note}
          />
        )}
      </SectionCard>
    </>
  );
}
