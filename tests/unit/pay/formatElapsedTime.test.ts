import { translators } from '@/translations/translate';
import { formatElapsedTime } from '@screens/pay/formatElapsedTime';

it.each([
  [-400, 'Paid 0 s ago'],
  [59_999, 'Paid 59 s ago'],
  [60_000, 'Paid 1 min 0 s ago'],
  [3_599_000, 'Paid 59 min 59 s ago'],
  [90_060_000, 'Paid 25 h 1 min ago'],
])('formats %d ms as %j', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs, translators.en)).toBe(expected);
});
