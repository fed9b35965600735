import { expect, it } from 'vitest';
import { formatPhone, parsePhone } from '../src/phone';

it.each(['+998 90 123 45 67', '998901234567', '(90) 123-45-67', '8 90 123 45 67'])(
  'reads "%s"',
  (text) => {
    expect(parsePhone(text)).toBe('+998901234567');
  },
);

it('keeps a national number that starts with 998', () => {
  expect(parsePhone('998123456')).toBe('+998998123456');
});

it.each(['', '90 123 45', '+998123456', '90 123 45 678'])('refuses "%s"', (text) => {
  expect(parsePhone(text)).toBeNull();
});

it('groups a number for display', () => {
  expect(formatPhone('+998901234567')).toBe('+998 90 123 45 67');
});
