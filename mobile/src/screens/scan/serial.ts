import type { CatalogueProduct } from '../../api/generated/types.gen';

const SERIAL_PATTERN = /^[A-Z0-9]{8,20}$/;
/** Whitespace, dashes, and the invisible direction marks that pasted text can carry. */
const SEPARATOR_PATTERN = /[\s\u200B-\u2015\u202A-\u202E-]/g;

const CYRILLIC_HOMOGLYPHS = 'АВСЕНКМОРТХ';
const LATIN_EQUIVALENTS = 'ABCEHKMOPTX';

/** Mirrors the server's rule, because a serial must be checked offline too. */
export function normalizeSerial(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(
      /[А-Х]/g,
      (letter) => LATIN_EQUIVALENTS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter,
    );
}

export function isValidSerial(serial: string): boolean {
  return SERIAL_PATTERN.test(serial);
}

/** The longest matching prefix selects the model. */
export function findProductBySerial(
  products: CatalogueProduct[],
  serial: string,
): CatalogueProduct | undefined {
  return products
    .filter((product) => serial.startsWith(product.serialPrefix))
    .sort((first, second) => second.serialPrefix.length - first.serialPrefix.length)[0];
}
