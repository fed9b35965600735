import { beforeEach, describe, expect, it } from 'vitest';
import { buildPromoInput, createProduct } from '../support/factories/catalogue.js';
import { createApprovedInstallation } from '../support/factories/installations.js';
import { ADMIN_PASSWORD, createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody } from '../support/requests.js';
import { server, setUpTestServer } from '../support/testServer.js';
import { sendDecision } from './ledgerActions.js';

setUpTestServer();

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

async function listEntries(filters) {
  return (await getBody(admin, '/admin/audit-entries', filters)).items;
}

it('names the actor, the record, the installer and the changed values', async () => {
  await createApprovedInstallation(await createInstaller(), admin, { serial: 'PR80A1234567' });

  expect(await listEntries()).toMatchObject([
    {
      action: 'installation.approve',
      actorName: 'Madina Yusupova',
      targetName: 'PR80A1234567',
      installerName: 'Aziz Karimov',
      oldValues: { state: 'pending' },
      newValues: { state: 'approved' },
    },
  ]);
});

it('names a deleted promo in its earlier entries', async () => {
  const { body: promo } = await admin.api
    .post('/admin/promos')
    .send(buildPromoInput(await createProduct()));

  await admin.api.delete(`/admin/promos/${promo.id}`).expect(204);

  expect(await listEntries({ action: 'promo.create' })).toMatchObject([
    { targetName: 'Qishki aksiya' },
  ]);
});

it.each([
  ['/admin/statements/export?month=2027-01&search=Aziz', { month: '2027-01', rowCount: 0 }],
  ['/admin/installations/export?state=pending&search=Aziz', { state: 'pending', rowCount: 0 }],
])('records %s without the search text', async (path, expectedValues) => {
  await admin.api.get(path).expect(200);

  const [entry] = await listEntries();

  expect(entry.newValues).toEqual(expectedValues);
});

describe('after every change to administrators', () => {
  const password = 'a secret password';

  beforeEach(async () => {
    const { body } = await admin.api
      .post('/admin/administrators')
      .send({ fullName: 'Jasur Aliyev', phone: '901234567', password });
    for (const action of ['disable', 'enable', 'reset-password']) {
      await admin.api.post(`/admin/administrators/${body.id}/${action}`).send({ password });
    }
    await admin.api
      .post('/admin/me/password')
      .send({ currentPassword: ADMIN_PASSWORD, newPassword: password });
  });

  it('lists the actions, newest first', async () => {
    expect((await listEntries()).map((entry) => entry.action)).toEqual([
      'administrator.change_password',
      'administrator.reset_password',
      'administrator.enable',
      'administrator.disable',
      'administrator.create',
    ]);
  });

  it('holds neither a password nor its hash', async () => {
    expect(JSON.stringify(await listEntries())).not.toMatch(/secret|horse|argon2/);
  });
});

describe('with an approval on 15 January and a block by a colleague on 16 January', () => {
  beforeEach(async () => {
    await createApprovedInstallation(await createInstaller(), admin, { serial: 'PR80A1234567' });
    server.context.clock.setTime('2027-01-15T19:30:00Z');
    admin = await createAdmin({ fullName: 'Jasur Aliyev' });
    const installer = await createInstaller({ fullName: 'G‘ayrat', phone: '+998901112233' });
    await sendDecision(admin, `users/${installer.id}/block`);
  });

  it.each([
    [{ action: 'installation.approve' }, 'installation.approve'],
    [{ toDay: '2027-01-15' }, 'installation.approve'],
    [{ fromDay: '2027-01-16' }, 'installer.block'],
    [{ search: 'pr80a-1234567' }, 'installation.approve'],
    [{ search: 'madina' }, 'installation.approve'],
    [{ search: "g'ayrat" }, 'installer.block'],
    [{ search: '90 111 22 33' }, 'installer.block'],
  ])('filters by %o', async (filters, action) => {
    expect(await listEntries(filters)).toMatchObject([{ action }]);
  });

  it('filters by actor', async () => {
    expect(await listEntries({ actorId: admin.id })).toMatchObject([{ action: 'installer.block' }]);
  });

  it('continues at the cursor', async () => {
    const { nextCursor } = await getBody(admin, '/admin/audit-entries', { limit: 1 });

    expect(await listEntries({ cursor: nextCursor })).toMatchObject([
      { action: 'installation.approve' },
    ]);
  });
});
