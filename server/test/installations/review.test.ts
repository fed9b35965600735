import { beforeEach, expect, it } from 'vitest';
import { selectRows } from '../../src/database/queries.js';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { WalletTx } from '../../src/models/WalletTx.js';
import {
  createApprovedInstallation,
  createInstallation,
  submitInstallation,
} from '../support/factories/installations.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;
let installation;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
  installation = await createInstallation(installer);
});

function sendDecision(decision, body = { reason: 'Surat xira' }) {
  return admin.api.post(`/admin/installations/${installation.id}/${decision}`).send(body);
}

it('shows an unreviewed bonus as pending', async () => {
  expect(await getBody(installer, '/wallet')).toEqual({
    availableUzs: 0,
    confirmedUzs: 0,
    pendingUzs: 100_000,
    paidUzs: 0,
  });
});

it('moves the bonus from pending to confirmed on approval', async () => {
  await sendDecision('approve');

  expect(await getBody(installer, '/wallet')).toEqual({
    availableUzs: 100_000,
    confirmedUzs: 100_000,
    pendingUzs: 0,
    paidUzs: 0,
  });
});

it('credits once when approved twice at the same time', async () => {
  const responses = await sendInParallel(2, () => sendDecision('approve'));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  expect(await getBody(installer, '/wallet')).toMatchObject({ confirmedUzs: 100_000 });
  expect(await getBody(installer, '/me')).toMatchObject({ confirmedCount: 1 });
});

it.each([
  [18, 'bronze'],
  [19, 'silver'],
  [49, 'gold'],
])('sets the level after %i earlier approvals to %s', async (confirmedCount, expectedLevel) => {
  const experiencedInstaller = await createInstaller({ confirmedCount });

  await createApprovedInstallation(experiencedInstaller, admin);

  expect(await getBody(experiencedInstaller, '/me')).toMatchObject({ statusLevel: expectedLevel });
});

it('counts an approval for its month and for all time', async () => {
  await sendDecision('approve');

  expect(
    await selectRows('SELECT period, count FROM leaderboard_counters ORDER BY period'),
  ).toEqual([
    { period: '2027-01', count: 1 },
    { period: 'all', count: 1 },
  ]);
});

it('cancels the ledger row on rejection', async () => {
  await sendDecision('reject');

  const { items } = await getBody(installer, '/wallet/transactions');
  expect(items).toMatchObject([{ type: 'bonus', state: 'cancelled', refId: installation.id }]);
});

it('shows the installer the rejection reason', async () => {
  await sendDecision('reject');

  expect(await getBody(installer, `/installations/${installation.id}`)).toMatchObject({
    state: 'rejected',
    rejectReason: 'Surat xira',
  });
});

it('frees the serial on rejection', async () => {
  await sendDecision('reject');

  const response = await submitInstallation(installer, { serial: installation.serial });

  expect(response.status).toBe(201);
});

it('requires a reason to reject', async () => {
  expect(describeError(await sendDecision('reject', {}))).toBe('400 validation_failed');
});

it('refuses to approve a rejected installation', async () => {
  await sendDecision('reject');

  expect(describeError(await sendDecision('approve'))).toBe('409 already_reviewed');
});

it.each(['approve', 'reject'])('audits the decision to %s', async (decision) => {
  await sendDecision(decision);

  expect(await AuditEntry.findAll({ raw: true })).toMatchObject([
    { actorId: admin.id, action: `installation.${decision}`, targetId: installation.id },
  ]);
});

it('lets no statement change the amount of a ledger row', async () => {
  await expect(WalletTx.update({ amountUzs: 1 }, { where: {} })).rejects.toThrow('is immutable');
});

it('lets no statement delete a ledger row', async () => {
  await expect(WalletTx.destroy({ where: {} })).rejects.toThrow('is immutable');
});
