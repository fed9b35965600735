import { expect, it } from 'vitest';
import { formatUzs } from '../../src/text/formatUzs.js';

it.each([
  [0, '0\u00A0so‘m'],
  [1_240_000, '1\u00A0240\u00A0000\u00A0so‘m'],
  [-30_000, '\u221230\u00A0000\u00A0so‘m'],
])('formats %i as %s', (amountUzs, expectedText) => {
  expect(formatUzs(amountUzs)).toBe(expectedText);
});
