import i18next, { t } from 'i18next';
import moment, { type MomentInput } from 'moment';

import type { Schemas } from '../services/api/types';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const LOWEST_MEASURABLE_ACUITY = 0.1;

export function formatAcuity(acuity: number): string {
  return acuity < LOWEST_MEASURABLE_ACUITY ? '<0.1' : acuity.toFixed(1);
}

/** A moment that formats in the app's language. */
export function localizeMoment(value: MomentInput): moment.Moment {
  return moment(value).locale(i18next.language);
}

/** "10 Jan 2027" */
export function formatDate(value: MomentInput): string {
  return localizeMoment(value).format(t('dateFormat.full'));
}

/** "10 Jan" within the current year, otherwise with the year. */
export function formatShortDate(value: MomentInput): string {
  return moment(value).isSame(moment(), 'year')
    ? localizeMoment(value).format(t('dateFormat.short'))
    : formatDate(value);
}

/** "Mapo-gu, Seoul" or "서울특별시 마포구" */
export function formatDistrict(district: Schemas['District']): string {
  return i18next.language === 'ko'
    ? `${district.provinceKo} ${district.nameKo}`
    : `${district.nameEn}, ${district.provinceEn}`;
}
