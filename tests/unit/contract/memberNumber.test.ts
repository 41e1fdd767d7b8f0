import { computeCheckDigit, memberNumberSchema } from '@contract/memberNumber';

const MEMBER_NUMBER = `482109375${computeCheckDigit('482109375')}`;

function isValid(memberNumber) {
  return memberNumberSchema.safeParse(memberNumber).success;
}

it('computes the check digit of the published Damm example', () => {
  expect(computeCheckDigit('572')).toBe('4');
});

it('accepts a number typed with full-width digits and dashes', () => {
  const typedNumber = `４８２－１０９ー${MEMBER_NUMBER.slice(6)} `;

  expect(memberNumberSchema.parse(typedNumber)).toBe(MEMBER_NUMBER);
});

it('rejects every number with one wrong digit', () => {
  const digits = [...MEMBER_NUMBER];
  const variants = digits.flatMap((_, index) =>
    [...'0123456789'].map((digit) => digits.with(index, digit).join('')),
  );

  expect(new Set(variants.filter(isValid))).toEqual(new Set([MEMBER_NUMBER]));
});

it('rejects every swap of two different adjacent digits', () => {
  const digits = [...MEMBER_NUMBER];
  const variants = digits
    .slice(1)
    .map((digit, index) => digits.toSpliced(index, 2, digit, digits[index]).join(''));

  expect(variants.filter((variant) => variant !== MEMBER_NUMBER && isValid(variant))).toEqual([]);
});
