import { beforeEach, expect, it } from 'vitest';
import { createProduct } from '../support/factories/catalogue.js';
import {
  createWorkbook,
  importSerials,
  listFactoryUnits,
} from '../support/factories/factorySerials.js';
import { createAdmin } from '../support/factories/users.js';
import { describeError } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const DATA_ROWS = 'PR80A0001,Premium 80 L\nPR80A0002,\n';
const CSV = `serial,model\n${DATA_ROWS}`;
const EXPECTED_UNITS = [
  ['PR80A0001', 'Premium 80 L'],
  ['PR80A0002', null],
];

let admin;

beforeEach(async () => {
  admin = await createAdmin();
  await createProduct({ modelName: 'Premium 80 L', serialPrefix: 'PR80' });
});

it.each([
  ['commas', CSV],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le')],
  ['title rows', `Zavod; yanvar, 2027\nJanuary 2027\n\n${CSV}`],
  [
    'a title that reads like a header',
    'Serial numbers\nModel,Serial\nPremium 80 L,PR80A0001\n,PR80A0002',
  ],
  ['empty rows', `\n,\n${CSV.replaceAll('\n', '\n\n , \n')}`],
  ['an Uzbek header', `SERIYA RAQAMI,Modeli\n${DATA_ROWS}`],
  ['a Cyrillic Uzbek header', `Серия рақами,Модели\n${DATA_ROWS}`],
  ['a Russian header', `серийный номер,МОДЕЛЬ\n${DATA_ROWS}`],
  ['an English header', `Serial Number,Model Name\n${DATA_ROWS}`],
  ['an unknown header', `Identifier,Product\n${DATA_ROWS}`],
  ['no header', DATA_ROWS],
  ['a title and no header', `January 2027\n2027-01-15\n${DATA_ROWS}`],
  ['a repeated header', 'serial,model\nPR80A0001,Premium 80 L\nserial,model\nPR80A0002,'],
  [
    'other columns',
    '№;Vazn;Seriya;Seriya raqami;Model\n1;21,5;Premium;PR80A0001;Premium 80 L\n2;21;Premium;PR80A0002;',
  ],
  [
    'a barcode column and no header',
    '4780000000011,Premium 80 L,PR80A0001\n4780000000011,,PR80A0002',
  ],
  ['typed values', 'serial,model\n" pr80-a 0001 ",premium 80л\nРR80А0002,'],
])('reads a CSV file with %s', async (_, content) => {
  const { body } = await importSerials(admin, content);

  expect(body).toMatchObject({ importedCount: 2, duplicateCount: 0, rowErrors: [] });
  expect(await listFactoryUnits(admin)).toEqual(EXPECTED_UNITS);
});

it.each([
  ['a header', { Yanvar: [['Seriya raqami', 'Model'], ...EXPECTED_UNITS] }],
  ['no header', { Yanvar: EXPECTED_UNITS }],
  [
    'a title and an empty row',
    { Yanvar: [['Yanvar 2027'], [], ['S/N', 'Модель'], ...EXPECTED_UNITS] },
  ],
  ['two sheets', { Yanvar: [EXPECTED_UNITS[0]], Fevral: [EXPECTED_UNITS[1]] }],
])('reads an XLSX file with %s', async (_, rowsBySheetName) => {
  const { body } = await importSerials(admin, await createWorkbook(rowsBySheetName));

  expect(body).toMatchObject({ importedCount: 2, duplicateCount: 0, rowErrors: [] });
  expect(await listFactoryUnits(admin)).toEqual(EXPECTED_UNITS);
});

it.each(['0012345678', "'0012345678", '="0012345678"'])('keeps the zeros of %s', async (cell) => {
  await importSerials(admin, `serial\n${cell}`);

  expect(await listFactoryUnits(admin)).toEqual([['0012345678', null]]);
});

it.each([
  ['1.23E+15', 'rounded_serial'],
  ['1,23457E+15', 'rounded_serial'],
  ['PR80', 'invalid_serial'],
  ['PR80A0002 PR80A0003', 'invalid_serial'],
  ['Jami 1200 ta', 'invalid_serial'],
  ['2027-01-15', 'invalid_serial'],
])('refuses the serial %s as %s', async (value, code) => {
  const { body } = await importSerials(admin, `Yanvar\nserial\nPR80A0001\n\n${value}`);

  expect(body.rowErrors).toEqual([{ sheetName: null, rowNumber: 5, code, value }]);
});

it.each([
  [`${CSV},Premium 80 L`, 4, 'missing_serial'],
  [`${CSV}PR80A0003,Deluxe`, 4, 'unknown_model'],
  [`PR80A0003\n${CSV}`, 1, 'serial_above_header'],
])('reports %j at row %i as %s', async (content, rowNumber, code) => {
  const { body } = await importSerials(admin, content);

  expect(body).toMatchObject({
    importedCount: 2,
    invalidCount: 1,
    rowErrors: [{ rowNumber, code }],
  });
});

it('reads a numeric XLSX cell of 15 digits', async () => {
  await importSerials(admin, await createWorkbook({ Yanvar: [[123456789012345]] }));

  expect(await listFactoryUnits(admin)).toEqual([['123456789012345', null]]);
});

it('keeps the leading zeros that an XLSX number format shows', async () => {
  const cell = { value: 12345678, format: '0000000000' };

  await importSerials(admin, await createWorkbook({ Yanvar: [[cell]] }));

  expect(await listFactoryUnits(admin)).toEqual([['0012345678', null]]);
});

it('decodes XML entities in an XLSX cell', async () => {
  await createProduct({ modelName: 'Eco & <Smart>' });

  await importSerials(
    admin,
    await createWorkbook({ Yanvar: [[null, 'PR80A0001', 'Eco & <Smart>']] }),
  );

  expect(await listFactoryUnits(admin)).toEqual([['PR80A0001', 'Eco & <Smart>']]);
});

it('reads every row of an XLSX file that spans many chunks', async () => {
  const rows = Array.from({ length: 5_000 }, (_, index) => [
    `РR80А${1000 + index}`,
    'Premium 80 L',
  ]);

  const { body } = await importSerials(admin, await createWorkbook({ Yanvar: rows }));

  expect(body).toMatchObject({ importedCount: 5_000, duplicateCount: 0, rowErrors: [] });
});

it('refuses a numeric XLSX cell of 16 digits as rounded', async () => {
  const workbook = await createWorkbook({ Yanvar: [['Serial'], [], [1234567890123450]] });

  const { body } = await importSerials(admin, workbook);

  expect(body.rowErrors).toMatchObject([{ rowNumber: 3, code: 'rounded_serial' }]);
});

it('names a sheet that has no serial column', async () => {
  const workbook = await createWorkbook({ Izoh: [['Yanvar partiyasi']], Yanvar: EXPECTED_UNITS });

  const { body } = await importSerials(admin, workbook);

  expect(body).toMatchObject({ importedCount: 2, skippedSheetNames: ['Izoh'] });
});

it.each([
  ['an empty file', '', '422 import_no_serials'],
  ['a header without rows', 'serial,model\n', '422 import_no_serials'],
  ['two columns of serials', 'PR80A0001,PR80A0002', '422 import_ambiguous_columns'],
  ['an unclosed quote', 'serial\n"PR80A0001\nPR80A0002', '422 import_unreadable_file'],
  ['a truncated XLSX file', 'PK\x03\x04', '422 import_unreadable_file'],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), '422 import_unreadable_file'],
])('refuses %s', async (_, content, expectedError) => {
  expect(describeError(await importSerials(admin, content))).toBe(expectedError);
});
