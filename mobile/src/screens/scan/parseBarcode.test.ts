import { parseBarcode } from './parseBarcode';

const GTIN = '04780012345675';
const SEPARATOR = '\u001D';

it.each([
  ['plain text', 'pr80-a2604417'],
  ['Code 39 delimiters', '*PR80A2604417*'],
  ['GS1 with a symbology identifier', `]C101${GTIN}21PR80A2604417`],
  ['GS1 with only a serial', ']C121PR80A2604417'],
  ['GS1 with a leading FNC1', `${SEPARATOR}01${GTIN}21PR80A2604417`],
  ['GS1 without a marker, after a date that contains 21', `01${GTIN}1126012121PR80A2604417`],
  ['GS1 after a batch that contains 21', `01${GTIN}10B21X${SEPARATOR}21PR80A2604417`],
  ['GS1 before a batch', `01${GTIN}21PR80A2604417${SEPARATOR}10B7`],
  ['human-readable GS1', `(01)${GTIN}(21)PR80A2604417(10)B7`],
  ['a GS1 Digital Link', `https://id.example.uz/01/${GTIN}/21/PR80A2604417?17=280101`],
])('reads the serial from %s', (_description, data) => {
  expect(parseBarcode({ type: 'code128', data })).toEqual({
    kind: 'serial',
    serial: 'PR80A2604417',
  });
});

it.each(['2126044170', '010478001234567599'])('keeps the numeric serial %s whole', (data) => {
  expect(parseBarcode({ type: 'code128', data })).toEqual({ kind: 'serial', serial: data });
});

it.each([
  ['ean13', '4780012345675'],
  ['upc_a', '036000291452'],
  ['code128', `]C101${GTIN}`],
  ['code128', '0109506000134352'],
])('recognises the %s code %s as a product code', (type, data) => {
  expect(parseBarcode({ type, data })).toEqual({ kind: 'productCode' });
});

it.each([
  ['a web address', 'https://example.uz/manual'],
  ['a short value', 'PR80'],
  ['a batch whose separator is missing', `01${GTIN}10B721PR80A2604417`],
])('finds no serial in %s', (_description, data) => {
  expect(parseBarcode({ type: 'qr', data })).toEqual({ kind: 'unreadable' });
});
