import { beforeEach, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { createProduct } from '../support/factories/catalogue.js';
import {
  createWorkbook,
  importSerials,
  listFactoryUnits,
} from '../support/factories/factorySerials.js';
import { createInstallation } from '../support/factories/installations.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { readSpreadsheet } from '../support/readSpreadsheet.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;

beforeEach(async () => {
  admin = await createAdmin();
  await createProduct({ modelName: 'Premium 80 L' });
  await createProduct({ modelName: 'Classic 50 L' });
});

it('changes nothing when a file is imported twice', async () => {
  const content = 'PR80A0001,Premium 80 L\nPR80A0002';
  await importSerials(admin, content);
  const expectedList = await getBody(admin, '/admin/factory-serials');

  const { body } = await importSerials(admin, content);

  expect(body).toMatchObject({ importedCount: 0, updatedCount: 0, duplicateCount: 2 });
  expect(await getBody(admin, '/admin/factory-serials')).toEqual(expectedList);
});

it('counts a serial repeated within a file as a duplicate', async () => {
  const { body } = await importSerials(admin, 'PR80A0001\npr80-a0001');

  expect(body).toMatchObject({ importedCount: 1, duplicateCount: 1 });
});

it('reports a serial repeated with another model', async () => {
  const { body } = await importSerials(admin, 'PR80A0001,Premium 80 L\nPR80A0001,Classic 50 L');

  expect(body.rowErrors).toMatchObject([{ rowNumber: 2, code: 'conflicting_model' }]);
});

it('corrects the model of a listed serial', async () => {
  await importSerials(admin, 'PR80A0001,Classic 50 L');

  const { body } = await importSerials(admin, 'PR80A0001,Premium 80 L');

  expect(body).toMatchObject({ importedCount: 0, updatedCount: 1, duplicateCount: 0 });
  expect(await listFactoryUnits(admin)).toEqual([['PR80A0001', 'Premium 80 L']]);
});

it('keeps the model of a serial that is imported again without one', async () => {
  await importSerials(admin, 'PR80A0001,Premium 80 L');

  await importSerials(admin, 'PR80A0001');

  expect(await listFactoryUnits(admin)).toEqual([['PR80A0001', 'Premium 80 L']]);
});

it('counts every invalid row and lists the first 1,000', async () => {
  const { body } = await importSerials(admin, `serial\n${'PR80\n'.repeat(1_001)}`);

  expect(body.invalidCount).toBe(1_001);
  expect(body.rowErrors).toHaveLength(1_000);
});

it('refuses a file of 200,001 rows', async () => {
  const response = await importSerials(admin, 'PR80A0001\n'.repeat(200_001));

  expect(describeError(response)).toBe('413 import_too_many_rows');
});

it('refuses a file above 20 MB', async () => {
  const response = await importSerials(admin, Buffer.alloc(20 * 1024 * 1024 + 1));

  expect(describeError(response)).toBe('413 payload_too_large');
});

it('refuses a small workbook with a cell that inflates to 5 MB', async () => {
  const rows = [['PR80A0001', 'x'.repeat(5 * 1024 * 1024)]];

  const response = await importSerials(admin, await createWorkbook({ Yanvar: rows }));

  expect(describeError(response)).toBe('413 import_workbook_too_large');
});

it('refuses an import by an installer', async () => {
  expect(describeError(await importSerials(await createInstaller(), 'PR80A0001'))).toBe(
    '403 forbidden',
  );
});

it('audits an import with its counts', async () => {
  await importSerials(admin, 'PR80A0001\nPR80');

  expect(await AuditEntry.findOne({ where: { action: 'factory_serials.import' } })).toMatchObject({
    actorId: admin.id,
    newValues: { importedCount: 1, invalidCount: 1 },
  });
});

it('offers a template with the two headers', async () => {
  const rows = await readSpreadsheet(admin.api.get('/admin/factory-serials/template'));

  expect(rows).toEqual([['Seriya raqami', 'Model']]);
});

it.each(['cl50-a', '0002', 'cl'])('finds a serial by "%s"', async (search) => {
  await importSerials(admin, 'PR80A0001\nCL50A0002');

  expect(await listFactoryUnits(admin, { search })).toEqual([['CL50A0002', null]]);
});

it('shows the installation of a listed serial', async () => {
  const { id, serial } = await createInstallation(await createInstaller());
  await importSerials(admin, serial);

  const { items } = await getBody(admin, '/admin/factory-serials');

  expect(items[0].installation).toEqual({ id, state: 'pending', installerName: 'Aziz Karimov' });
});
