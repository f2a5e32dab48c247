import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPhoneInClinicZone } from '../../locales/clinicTime';
import { IconCaption } from './IconCaption';

/** Names the zone of the listed times on a phone that is set to another one. */
export function ClinicZoneNote(): ReactElement | null {
  const { t } = useTranslation('booking');
  return isPhoneInClinicZone() ? null : (
    <IconCaption icon="earth" text={t('time.zoneNote')} />
  );
}
