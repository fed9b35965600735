import { expect, it } from 'vitest';
import { formatSignedNumber, formatUzs, parseAmount } from '../src/amounts';

it.each([
  [0, '0 so‘m'],
  [999, '999 so‘m'],
  [1_240_000, '1 240 000 so‘m'],
  [-150_000, '−150 000 so‘m'],
])('formats %i as %s with no-break spaces', (amountUzs, expectedText) => {
  expect(formatUzs(amountUzs)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});

it('marks a credit with a plus sign', () => {
  expect(formatSignedNumber(500)).toBe('+500');
});

it.each(['50000', '50 000', '50,000', '50.000', ' 50\u00A0000 '])('reads "%s" as 50000', (text) => {
  expect(parseAmount(text)).toBe(50_000);
});

it.each(['', '50.5', '50,00', '50000.000', '1,000.000', '0.500', '-5', '5e4', '50 ming'])(
  'refuses "%s"',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);
