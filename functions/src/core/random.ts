import { randomInt } from 'node:crypto';

/** Up to 14 random digits. The first is never 0, which a spreadsheet would drop. */
export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** (digitCount - 1), 10 ** digitCount));
}
