import { PAYMENT_LINK_PREFIX } from '@contract/links';
import { MAX_PAYMENT_POINTS, qrTokenSchema } from '@contract/payments';

export type KeypadKey = '0' | '00' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | 'delete';

export type AmountProblem = 'empty' | 'aboveLimit' | 'aboveBalance';

const MAX_AMOUNT_DIGITS = String(MAX_PAYMENT_POINTS).length;

/** The `qrToken` in a scanned QR code, or null if the code is not a shop's. */
export function parseShopCode(content: string): string | null {
  if (!content.startsWith(PAYMENT_LINK_PREFIX)) return null;
  return qrTokenSchema.safeParse(content.slice(PAYMENT_LINK_PREFIX.length)).data ?? null;
}

export function applyKeypadKey(amount: number, key: KeypadKey): number {
  if (key === 'delete') return Math.floor(amount / 10);
  const nextAmount = Number(`${amount}${key}`);
  return String(nextAmount).length > MAX_AMOUNT_DIGITS ? amount : nextAmount;
}

export function getMaxAmount(balance: number): number {
  return Math.min(balance, MAX_PAYMENT_POINTS);
}

export function findAmountProblem(amount: number, balance: number): AmountProblem | null {
  if (amount === 0) return 'empty';
  if (amount > balance) return 'aboveBalance';
  if (amount > MAX_PAYMENT_POINTS) return 'aboveLimit';
  return null;
}
