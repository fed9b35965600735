import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Matching by length keeps `998123456` and `881234567` whole: both are national numbers. */
const PHONE_PATTERN = /^(?:\+998|00998|998|8)?(\d{9})$/;

/** Returns the E.164 form of an Uzbek number as people type it, or null if it is not one. */
export function normalizePhone(text: string): string | null {
  const nationalNumber = PHONE_PATTERN.exec(text.replace(/[\s().\p{Pd}\p{Cf}]/gu, ''))?.[1];
  if (!nationalNumber) return null;
  const phone = `+998${nationalNumber}`;
  return parsePhoneNumberFromString(phone)?.isValid() ? phone : null;
}

export function isMobilePhone(phone: string): boolean {
  return parsePhoneNumberFromString(phone)?.getType() !== 'FIXED_LINE';
}
