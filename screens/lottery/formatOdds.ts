const SIGNIFICANT_DIGITS = 4;
const MAX_UNCERTAIN_PERCENT = 99.99;

/** `45%` or `0.0001%`. Rounding never turns a possible prize into 0%, or a likely one into 100%. */
export function formatOdds(weight: number, totalWeight: number): string {
  const percent = Number(((weight / totalWeight) * 100).toPrecision(SIGNIFICANT_DIGITS));
  return `${weight < totalWeight ? Math.min(percent, MAX_UNCERTAIN_PERCENT) : percent}%`;
}
