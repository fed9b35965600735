import { normalizeSerial, SERIAL_PATTERN } from '../../text/serial.js';

/** Header patterns match the result of `createHeaderKey`. */
const SERIAL_HEADER_PATTERNS = [
  /^(seriya(viy)?|zavod)(raqam|nomer)(lar)?i?$|^seriya(si|lar)?$/,
  /^(серия|завод)ра[қк]ам(лар)?и?$/,
  /^(серийны[йе]|заводск(ой|ие)|сер|зав)(номера?)?$|^(серия|сн)$/,
  /^(factory)?serial(number|num|no|nr)?s?$|^sn$/,
];
const MODEL_HEADER_PATTERN = /^(model(i|s|name|nomi)?|модел[ьи]?(номи)?|названиемодели)$/;

const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+E\+?|E\+)\d+$/;
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?-(\d\d|\p{L}{3})-\d{4})$/u;
const TWO_SERIALS_PATTERN = /\S{8}\s+\S{8}/;
const WORD_PATTERN = /(^|\s)\p{L}{4,}:?(\s|$)/u;

function createHeaderKey(cell: string): string {
  return cell.toLowerCase().replace(/\([^()]*\)|[^\p{L}\d]/gu, '');
}

export function isSerialHeader(cell: string): boolean {
  const key = createHeaderKey(cell);
  return SERIAL_HEADER_PATTERNS.some((pattern) => pattern.test(key));
}

export function isModelHeader(cell: string): boolean {
  return MODEL_HEADER_PATTERN.test(createHeaderKey(cell));
}

/** Normalisation would turn `January 2027`, `Total 120` or `2027-01-15` into a valid serial. */
export function isLabel(cell: string): boolean {
  return !/\d/.test(cell) || WORD_PATTERN.test(cell) || DATE_PATTERN.test(cell);
}

export function isRoundedNumber(cell: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(normalizeSerial(cell));
}

/** Also reads `'0012345678` and `="0012345678"`, which keep a number as text in a spreadsheet. */
export function parseSerial(cell: string): string | null {
  if (isLabel(cell) || TWO_SERIALS_PATTERN.test(cell)) return null;
  const serial = normalizeSerial(cell.replace(/^'|^=?"(.*)"$/, '$1'));
  return SERIAL_PATTERN.test(serial) ? serial : null;
}

export function isSerialValue(cell: string): boolean {
  return parseSerial(cell) !== null || isRoundedNumber(cell);
}
