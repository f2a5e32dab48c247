import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../styles/colors';
import { StatusBadge } from '../common/StatusBadge';

const TONE_BY_STATUS: Record<Schemas['AppointmentStatus'], Tone> = {
  requested: 'caution',
  proposed: 'caution',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
  completed: 'info',
};

export function AppointmentStatusBadge({
  status,
}: {
  status: Schemas['AppointmentStatus'];
}): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <StatusBadge label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />
  );
}
