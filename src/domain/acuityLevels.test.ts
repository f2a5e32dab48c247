import { countLevelsBetween, getLowestExpectedAcuity } from './acuityLevels';

test.each([
  [0.9, 0.6, 3],
  [0.1, 0.3, 2],
  [0.2, 0.05, 2],
  [0.05, 1, 10],
])('%d and %d are %i levels apart', (first, second, expected) => {
  expect(countLevelsBetween(first, second)).toBe(expected);
});

test.each([
  [0.4, 0.6],
  [0.5, 0.7],
])('a referral threshold of %d expects at least %d', (threshold, expected) => {
  expect(getLowestExpectedAcuity(threshold)).toBe(expected);
});
