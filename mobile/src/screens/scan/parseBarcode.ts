import type { Barcode } from '../../services/scanner/Scanner';
import { isValidSerial, normalizeSerial } from './serial';

type BarcodeContent = { kind: 'serial'; serial: string } | { kind: 'productCode' | 'unreadable' };

/** These identify a model, yet their digits would pass as a serial. */
const PRODUCT_CODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'];

const GROUP_SEPARATOR = '\u001D';
/** A symbology identifier or a leading FNC1 marks GS1 data; some decoders omit both. */
const GS1_MARKER = new RegExp(`^(\\](C1|d2|Q3|e0)|${GROUP_SEPARATOR})+`);
const GTIN_FIELD = /^01(\d{14})/;
/** (21) preceded by any of: GTIN, a date, a variant, or a variable-length field with its separator. */
const GS1_SERIAL_FIELD = new RegExp(
  `^(?:(?:0[12]\\d{14}|1[1-7]\\d{6}|20\\d{2})${GROUP_SEPARATOR}?|(?:10|22|24[01]|422|9\\d)[^${GROUP_SEPARATOR}]*${GROUP_SEPARATOR})*21([^${GROUP_SEPARATOR}]+)`,
);
/** The human-readable form `(21)…` and the Digital Link form `/21/…`. */
const DELIMITED_SERIAL_FIELD = /(?:\(21\)|\/21\/)([^(/?#]+)/;
const MAX_SERIAL_LENGTH = 20;

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

function isGs1Data(data: string): boolean {
  if (GS1_MARKER.test(data)) return true;
  const gtin = GTIN_FIELD.exec(data)?.[1];
  if (!gtin) return false;
  return data.length > MAX_SERIAL_LENGTH || (data === `01${gtin}` && hasValidCheckDigit(gtin));
}

function classifyText(text: string): BarcodeContent {
  const serial = normalizeSerial(text);
  return isValidSerial(serial) ? { kind: 'serial', serial } : { kind: 'unreadable' };
}

export function parseBarcode({ type, data }: Barcode): BarcodeContent {
  if (PRODUCT_CODE_TYPES.includes(type)) return { kind: 'productCode' };

  if (isGs1Data(data)) {
    const fields = data.replace(GS1_MARKER, '');
    if (fields.replace(GTIN_FIELD, '') === '') return { kind: 'productCode' };
    return classifyText(GS1_SERIAL_FIELD.exec(fields)?.[1] ?? '');
  }
  // Code 39 delimits its data with asterisks.
  return classifyText(DELIMITED_SERIAL_FIELD.exec(data)?.[1] ?? data.replace(/^\*|\*$/g, ''));
}
