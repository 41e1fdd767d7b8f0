// Japanese and English group digits in the same way.
const numberFormat = new Intl.NumberFormat('en-US');

/** `12,480` */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `+300` or `−1,280`. Hermes ignores the `signDisplay` option on iOS. */
export function formatSignedNumber(value: number): string {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

/** `12,480 P` */
export function formatPoints(points: number): string {
  return `${formatNumber(points)} P`;
}

/** `4821 0937 5516`: groups of four, which are easy to read aloud. */
export function formatDigitGroups(digits: string): string {
  return digits.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Keeps a number's digit groups and unit on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
