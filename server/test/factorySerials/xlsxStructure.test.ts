import { strToU8, zipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import { importSerials, listFactoryUnits } from '../support/factories/factorySerials.js';
import { createAdmin } from '../support/factories/users.js';
import { describeError } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const SERIAL_CELL = '<c t="inlineStr"><is><t>PR80A0001</t></is></c>';
const DIRECTORY_HEADER = { signature: 'PK\x01\x02', uncompressedSizeOffset: 24 };

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

function createSheetXml(cellXml) {
  return `<worksheet><sheetData><row r="7">${cellXml}</row></sheetData></worksheet>`;
}

function createArchive(sheetXml, zipOptions = {}) {
  return Buffer.from(
    zipSync(
      {
        'xl/sheet.xml': strToU8(sheetXml),
        'xl/workbook.xml': strToU8(
          '<workbook><sheets><sheet name="Yanvar" r:id="rId1"/></sheets></workbook>',
        ),
        'xl/_rels/workbook.xml.rels': strToU8(
          '<Relationships><Relationship Id="rId1" Target="sheet.xml"/></Relationships>',
        ),
      },
      zipOptions,
    ),
  );
}

function createArchiveWithDeclaredSheetSize(byteCount) {
  const archive = createArchive(createSheetXml(SERIAL_CELL));
  const headerOffset = archive.indexOf(DIRECTORY_HEADER.signature);
  archive.writeUInt32LE(byteCount, headerOffset + DIRECTORY_HEADER.uncompressedSizeOffset);
  return archive;
}

it.each([
  ['namespace prefixes', createSheetXml(SERIAL_CELL).replace(/<\/?/g, '$&x:')],
  [
    'differently formatted runs',
    createSheetXml('<c t="inlineStr"><is><r><t>PR80</t></r><r><t>A0001</t></r></is></c>'),
  ],
  ['a formula', createSheetXml('<c t="str"><f>B1&amp;C1</f><v>PR80A0001</v></c>')],
  ['a CDATA section', createSheetXml('<c t="str"><v><![CDATA[PR80A0001]]></v></c>')],
  ['an escaped carriage return', createSheetXml('<c t="str"><v>PR80A0001_x000D_</v></c>')],
])('reads a serial written with %s', async (_, sheetXml) => {
  await importSerials(admin, createArchive(sheetXml));

  expect(await listFactoryUnits(admin)).toEqual([['PR80A0001', null]]);
});

it('reads an uncompressed sheet of 1 MB', async () => {
  const rowXml = `<row>${SERIAL_CELL}</row>`.padEnd(1024);
  const sheetXml = `<worksheet><sheetData>${rowXml.repeat(1024)}</sheetData></worksheet>`;

  const { body } = await importSerials(admin, createArchive(sheetXml, { level: 0 }));

  expect(body).toMatchObject({ importedCount: 1, duplicateCount: 1023 });
});

it('reports the stored row number when the sheet omits earlier rows', async () => {
  const archive = createArchive(createSheetXml('<c><v>1.23E+15</v></c>'));

  const { body } = await importSerials(admin, archive);

  expect(body.rowErrors).toMatchObject([{ rowNumber: 7, code: 'rounded_serial' }]);
});

it.each([
  ['ends after a row', `<worksheet><sheetData><row>${SERIAL_CELL}</row>`],
  ['has a malformed attribute', createSheetXml('<c t=s><v>12345678</v></c>')],
])('refuses a sheet that %s', async (_, sheetXml) => {
  const response = await importSerials(admin, createArchive(sheetXml));

  expect(describeError(response)).toBe('422 import_unreadable_file');
});

it('refuses a sheet with 101 nested elements', async () => {
  const response = await importSerials(admin, createArchive('<worksheet>'.repeat(101)));

  expect(describeError(response)).toBe('413 import_workbook_too_large');
});

it('refuses a sheet with a declared size above 400 MB', async () => {
  const archive = createArchiveWithDeclaredSheetSize(400 * 1024 * 1024 + 1);

  expect(describeError(await importSerials(admin, archive))).toBe('413 import_workbook_too_large');
});

it('refuses a sheet that expands beyond its declared size', async () => {
  const archive = createArchiveWithDeclaredSheetSize(10);

  expect(describeError(await importSerials(admin, archive))).toBe('422 import_unreadable_file');
});
