export const COUNTRY_CODE = '+998';

/** Matching by length keeps `998123456` and `881234567` whole: both are national numbers. */
const PHONE_PATTERN = /^(?:\+998|00998|998|8)?(\d{9})$/;

/** Returns `+998901234567` for a number as people type it, or null if it is not one. */
export function parsePhone(text: string): string | null {
  const nationalNumber = PHONE_PATTERN.exec(text.replace(/[^\d+]/g, ''))?.[1];
  return nationalNumber ? COUNTRY_CODE + nationalNumber : null;
}

/** Groups national digits as `90 123 45 67`, also while they are being typed. */
export function groupPhoneDigits(digits: string): string {
  return [digits.slice(0, 2), digits.slice(2, 5), digits.slice(5, 7), digits.slice(7)]
    .join(' ')
    .trim();
}

/** `+998 90 123 45 67`. The empty phone of a deleted account stays empty. */
export function formatPhone(phone: string): string {
  return phone && `${COUNTRY_CODE} ${groupPhoneDigits(phone.slice(COUNTRY_CODE.length))}`;
}
