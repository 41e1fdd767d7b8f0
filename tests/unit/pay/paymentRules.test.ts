import {
  applyKeypadKey,
  findAmountProblem,
  getMaxAmount,
  parseShopCode,
} from '@screens/pay/paymentRules';

describe('parseShopCode', () => {
  it("returns the token of a shop's code", () => {
    expect(parseShopCode('machikagi://pay/012345678901')).toBe('012345678901');
  });

  it.each([
    '',
    '012345678901',
    'machikagi://pay/',
    'machikagi://pay/01234567890',
    'machikagi://pay/012345678901?amount=500',
    'https://example.jp/machikagi://pay/012345678901',
  ])('returns null for %j', (content) => {
    expect(parseShopCode(content)).toBeNull();
  });
});

describe('applyKeypadKey', () => {
  it.each([
    [0, '3', 3],
    [0, '00', 0],
    [3, '00', 300],
    [305, 'delete', 30],
    [0, 'delete', 0],
    [100_000, '1', 100_000],
    [10_000, '00', 10_000],
  ])('turns %d and key %s into %d', (amount, key, expected) => {
    expect(applyKeypadKey(amount, key)).toBe(expected);
  });
});

describe('findAmountProblem', () => {
  it.each([
    [0, 500, 'empty'],
    [1, 500, null],
    [500, 500, null],
    [501, 500, 'aboveBalance'],
    [100_000, 150_000, null],
    [100_001, 150_000, 'aboveLimit'],
  ])('classifies amount %d with balance %d as %s', (amount, balance, expected) => {
    expect(findAmountProblem(amount, balance)).toBe(expected);
  });
});

describe('getMaxAmount', () => {
  it.each([
    [500, 500],
    [150_000, 100_000],
  ])('limits balance %d to %d', (balance, expected) => {
    expect(getMaxAmount(balance)).toBe(expected);
  });
});
