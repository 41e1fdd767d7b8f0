import { formatDate } from '@/utils/formatDate';
import { formatDigitGroups, formatPoints, formatSignedNumber } from '@/utils/formatNumber';

it('groups the digits of a point amount', () => {
  expect(formatPoints(100_000)).toBe('100,000 P');
});

it.each([
  [1280, '+1,280'],
  [-1280, '−1,280'],
])('writes the sign of %i', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

it.each([
  ['482109375516', '4821 0937 5516'],
  ['1234567890', '1234 5678 90'],
])('splits %s into groups of four', (digits, expected) => {
  expect(formatDigitGroups(digits)).toBe(expected);
});

it.each([
  ['ja', '2027年1月10日（日）'],
  ['en', 'Sun, Jan 10, 2027'],
])('changes the date at midnight in Japan, in %s', (locale, expected) => {
  expect(formatDate('2027-01-09T15:00:00.000Z', 'dateWithWeekday', locale)).toBe(expected);
});
