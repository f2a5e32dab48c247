import { t } from 'i18next';
import moment, { type Moment, type MomentInput } from 'moment';

import { ISO_DATE_FORMAT, localizeMoment } from './formats';

/** Asia/Seoul has had no daylight saving time since 1988, so a fixed offset is exact. */
const CLINIC_UTC_OFFSET = '+09:00';

function toClinicMoment(instant: MomentInput): Moment {
  return localizeMoment(instant).utcOffset(CLINIC_UTC_OFFSET);
}

export function isPhoneInClinicZone(): boolean {
  return moment().format('Z') === CLINIC_UTC_OFFSET;
}

/** The day in Asia/Seoul on which `instant` falls, as YYYY-MM-DD. */
export function getClinicDate(instant: MomentInput = Date.now()): string {
  return toClinicMoment(instant).format(ISO_DATE_FORMAT);
}

/** The ISO 8601 instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Asia/Seoul. */
export function buildClinicInstant(date: string, time: string): string {
  return `${date}T${time}:00${CLINIC_UTC_OFFSET}`;
}

export function addDays(date: string, dayCount: number): string {
  return moment(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

/** "14:30" */
export function formatClinicTime(instant: MomentInput): string {
  return toClinicMoment(instant).format('HH:mm');
}

/** "Mon 11 Jan", for a date in the form YYYY-MM-DD. */
export function formatDay(date: string): string {
  return localizeMoment(date).format(t('time.dayFormat', { ns: 'booking' }));
}

/** "Today" or "Tomorrow" in Asia/Seoul, and undefined for any other date. */
export function getRelativeDayName(date: string): string | undefined {
  const today = getClinicDate();
  if (date === today) {
    return t('time.today', { ns: 'booking' });
  }
  return date === addDays(today, 1)
    ? t('time.tomorrow', { ns: 'booking' })
    : undefined;
}

/** "Mon 11 Jan, 14:30", followed by the zone's name on a phone set to another offset. */
export function formatClinicDateTime(instant: string): string {
  return t(isPhoneInClinicZone() ? 'time.dateTime' : 'time.dateTimeWithZone', {
    ns: 'booking',
    day: formatDay(getClinicDate(instant)),
    time: formatClinicTime(instant),
  });
}

/** "Tomorrow 14:30" or "12 Jan 14:30" */
export function formatShortClinicDateTime(instant: string): string {
  const day =
    getRelativeDayName(getClinicDate(instant)) ??
    toClinicMoment(instant).format(t('dateFormat.short'));
  return `${day} ${formatClinicTime(instant)}`;
}
