import { beforeEach, expect, it } from 'vitest';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;

beforeEach(async () => {
  admin = await createAdmin();
  await createInstaller({
    fullName: 'Ulug‘bek Mirzayev',
    phone: '+998901234567',
    regionId: 'UZ-TK',
    accountState: 'pending',
    statusLevel: 'gold',
  });
  await createInstaller({ fullName: 'Жасур Тошев' });
});

async function listNames(query) {
  const { items } = await getBody(admin, '/admin/users', query);
  return items.map((installer) => installer.fullName);
}

it.each([
  "ulug'bek",
  'ULUG`BEK',
  'Ulugʻbek',
  'ulug’bek  mirza',
  '(90) 123-45-67',
  '8 90 123 45 67',
  '123 45',
])('finds an installer by "%s"', async (search) => {
  expect(await listNames({ search })).toEqual(['Ulug‘bek Mirzayev']);
});

it('ignores the case of Cyrillic names', async () => {
  expect(await listNames({ search: 'ЖАСУР' })).toEqual(['Жасур Тошев']);
});

it.each(['%', '_', '\\'])('treats %s as a literal', async (search) => {
  expect(await listNames({ search })).toEqual([]);
});

it.each([{ regionId: 'UZ-TK' }, { accountState: 'pending' }, { statusLevel: 'gold' }])(
  'filters by %o',
  async (query) => {
    expect(await listNames(query)).toEqual(['Ulug‘bek Mirzayev']);
  },
);
