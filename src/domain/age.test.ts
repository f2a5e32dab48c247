import { getAgeInYears } from './age';

test.each([
  ['2021-03-10', '2027-03-09', 5],
  ['2021-03-10', '2027-03-10', 6],
  ['2024-02-29', '2027-02-27', 2],
  ['2024-02-29', '2027-02-28', 3],
  ['2014-01-01', '2026-12-31T23:59', 12],
])('a child born on %s is on %s %i years old', (birthDate, date, expected) => {
  expect(getAgeInYears(birthDate, date)).toBe(expected);
});
