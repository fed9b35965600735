import { expect, it } from 'vitest';
import { normalizePhone } from '../../src/text/phone.js';

it.each([
  ['+998 90 123 45 67', '+998901234567'],
  ['998901234567', '+998901234567'],
  ['00998901234567', '+998901234567'],
  ['(90) 123-45-67', '+998901234567'],
  ['8 90 123 45 67', '+998901234567'],
  ['\u202A+998\u00A090\u2011123\u201145\u201167\u202C', '+998901234567'],
  ['998123456', '+998998123456'],
  ['881234567', '+998881234567'],
  ['71 200 12 34', '+998712001234'],
])('normalises %s to %s', (text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

it.each(['', '90 123 45 6', '+998123456', '+7 901 234 56 78', '90 123 45 67 ext', '001234567'])(
  'refuses "%s"',
  (text) => {
    expect(normalizePhone(text)).toBeNull();
  },
);
