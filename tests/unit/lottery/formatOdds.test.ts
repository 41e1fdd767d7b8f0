import { formatOdds } from '@screens/lottery/formatOdds';

it.each([
  [1, 1, '100%'],
  [450, 1_000, '45%'],
  [49, 1_000, '4.9%'],
  [1, 3, '33.33%'],
  [1, 1_000_000, '0.0001%'],
  [999_999, 1_000_000, '99.99%'],
])('formats a weight of %i in %i as %s', (weight, totalWeight, expectedText) => {
  expect(formatOdds(weight, totalWeight)).toBe(expectedText);
});
