import { readTypedNumber } from '@/lib/typed-number';

test.each([
  [' 3.49', 'dollars', '3.49'],
  ['$3.49', 'dollars', '3.49'],
  ['$ 3.499/gal', 'dollars', '3.499'],
  ['$1,126.72', 'dollars', '1126.72'],
  ['1,000', 'gallons', '1000'],
  ['150 Gal.', 'gallons', '150'],
  ['150.', 'gallons', '150'],
  ['.5', 'gallons', '0.5'],
  ['70%', 'percent', '70'],
  ['3 days', 'days', '3'],
])('%j reads as %s', (text, unit, expected) => {
  expect(readTypedNumber(text, unit).value.toFixed()).toBe(expected);
});

test.each(['3,49', '1.126,72', '0,500', '12,34,567'])('%j asks for a decimal point', (text) => {
  expect(readTypedNumber(text, 'dollars').problem).toMatch(/point for decimals/);
});

test.each(['', '1e3', '0x10', '3.4.9', '1 000', '70%', '150 L', 'Infinity', '9'.repeat(400)])(
  '%j is not a number of gallons',
  (text) => {
    expect(readTypedNumber(text, 'gallons')).toEqual({ ok: false, problem: 'Enter a number.' });
  },
);
