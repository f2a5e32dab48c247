import './i18n';

import { changeLanguage } from 'i18next';

import {
  formatDay,
  formatShortClinicDateTime,
  getClinicDate,
} from './clinicTime';

afterEach(() => {
  jest.useRealTimers();
  changeLanguage('en');
});

test('the day changes at midnight in Seoul', () => {
  expect(getClinicDate('2027-01-10T14:59:00Z')).toBe('2027-01-10');
  expect(getClinicDate('2027-01-10T15:00:00Z')).toBe('2027-01-11');
});

test.each([
  ['2027-01-11T05:30:00Z', 'Today 14:30'],
  ['2027-01-11T15:00:00Z', 'Tomorrow 00:00'],
  ['2027-01-13T01:00:00Z', '13 Jan 10:00'],
])('at 08:00 on 11 January in Seoul, %s is "%s"', (instant, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T23:00:00Z') });

  expect(formatShortClinicDateTime(instant)).toBe(expected);
});

test('a day in Korean ends with its weekday', () => {
  changeLanguage('ko');

  expect(formatDay('2027-01-11')).toBe('1월 11일 (월)');
});
