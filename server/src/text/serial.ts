export const SERIAL_PATTERN = /^[A-Z0-9]{8,20}$/;

const CYRILLIC_HOMOGLYPHS = 'АВСЕНКМОРТХ';
const LATIN_EQUIVALENTS = 'ABCEHKMOPTX';

/** Removes whitespace and dashes, uppercases, and maps Cyrillic homoglyphs to Latin. */
export function normalizeSerial(text: string): string {
  return [...text.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase()]
    .map((character) => LATIN_EQUIVALENTS[CYRILLIC_HOMOGLYPHS.indexOf(character)] ?? character)
    .join('');
}
