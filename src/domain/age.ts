import moment, { type MomentInput } from 'moment';

export const MIN_TEST_AGE = 3;
export const MAX_TEST_AGE = 12;

/** Completed years on `date`, in the device's time zone. `birthDate` is YYYY-MM-DD. */
export function getAgeInYears(birthDate: string, date: MomentInput): number {
  return moment(date).startOf('day').diff(moment(birthDate), 'years');
}
