import { beforeEach, expect, it } from 'vitest';
import { createInstallation } from '../support/factories/installations.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

beforeEach(async () => {
  const jasur = await createInstaller({ fullName: 'Jasur Toshev' });
  const aziz = await createInstaller({ fullName: 'Aziz Karimov' });
  await createInstallation(jasur, { serial: 'PR80A0001' });
  await createInstallation(aziz, { serial: 'TOS0A0002' });
  await createInstallation(aziz, { serial: 'CL50A0003' });
  await createInstallation(jasur, { serial: 'TOS0A0004' });
  await createInstallation(jasur, { serial: 'PR80A0005' });
});

/** Follows the cursor through pages of one item. */
async function listMatchingSerials(query) {
  const admin = await createAdmin();
  const serials = [];
  let cursor;
  do {
    const page = await getBody(admin, '/admin/installations', { ...query, limit: 1, cursor });
    serials.push(...page.items.map((item) => item.serial));
    cursor = page.nextCursor;
  } while (cursor);
  return serials;
}

it.each([
  ['oldest', ['PR80A0001', 'TOS0A0002', 'TOS0A0004', 'PR80A0005']],
  ['newest', ['PR80A0005', 'TOS0A0004', 'TOS0A0002', 'PR80A0001']],
])('pages through matches by name and by serial, %s first', async (order, expectedSerials) => {
  expect(await listMatchingSerials({ search: 'tos', order })).toEqual(expectedSerials);
});

it.each([
  ['cl', ['CL50A0003']],
  ['zi', ['CL50A0003', 'TOS0A0002']],
  ['%', []],
])('finds the matches of the short term "%s"', async (search, expectedSerials) => {
  expect(await listMatchingSerials({ search })).toEqual(expectedSerials);
});
