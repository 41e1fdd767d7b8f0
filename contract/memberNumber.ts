import { createDigitsSchema } from './textInput';

export const MEMBER_NUMBER_LENGTH = 10;

// The Damm table. Unlike Luhn, it detects every wrong digit and every swap of adjacent digits.
// Its rows are joined, so the entry at row 3 and column 7 has the index 37.
const DAMM_TABLE = [
  '0317598642',
  '7092154863',
  '4206871359',
  '1750983426',
  '6123045978',
  '3674209581',
  '5869720134',
  '8945362017',
  '9438617205',
  '2581436790',
].join('');

/** The digit to append to `digits`. It is `'0'` when `digits` already ends in its check digit. */
export function computeCheckDigit(digits: string): string {
  return [...digits].reduce((interim, digit) => DAMM_TABLE.charAt(Number(interim + digit)), '0');
}

export const memberNumberSchema = createDigitsSchema(MEMBER_NUMBER_LENGTH).refine(
  (digits) => computeCheckDigit(digits) === '0',
  { params: { ja: '番号に打ちまちがいがあります', en: 'the check digit does not match' } },
);
