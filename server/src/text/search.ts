import { normalizePhone } from './phone.js';
import { normalizeSerial } from './serial.js';

/** LIKE patterns for one search input. A null pattern matches no row. */
interface SearchPatterns {
  textPattern: string | null;
  phonePattern: string | null;
  serialPattern: string | null;
}

/** Lowercases and unifies the six characters that Uzbek text uses as an apostrophe. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[`‘’ʻʼ]/g, "'")
    .replace(/\s+/g, ' ');
}

function createSubstringPattern(text: string): string | null {
  return text === '' ? null : `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function extractPhoneDigits(search: string): string {
  if (!/^[\d\s()+-]+$/.test(search)) return '';
  return normalizePhone(search) ?? search.replace(/\D/g, '');
}

export function createSearchPatterns(search = ''): SearchPatterns {
  return {
    textPattern: createSubstringPattern(normalizeSearchText(search)),
    phonePattern: createSubstringPattern(extractPhoneDigits(search)),
    serialPattern: createSubstringPattern(normalizeSerial(search)),
  };
}
