import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import {
  createFundedInstaller,
  createPayout,
  sendPayoutAction,
} from '../support/factories/spending.js';
import { createAdmin } from '../support/factories/users.js';
import { readSpreadsheet } from '../support/readSpreadsheet.js';
import { countStatuses, describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let secondInstaller;
let payouts;
let payoutIds;

beforeEach(async () => {
  admin = await createAdmin();
  const firstInstaller = await createFundedInstaller(admin, 200_000);
  secondInstaller = await createFundedInstaller(admin, 200_000, {
    pan: '9860123456789019',
    holderName: '=NOW()',
  });
  payouts = [
    await createPayout(firstInstaller, 50_000),
    await createPayout(secondInstaller, 70_000),
  ];
  payoutIds = payouts.map(({ id }) => id);
});

function sendBatch(action, body = {}, sender = admin) {
  return sender.api.post(`/admin/payouts/${action}`).send({ payoutIds, ...body });
}

async function listPayouts(query = { state: 'requested' }) {
  return (await getBody(admin, '/admin/payouts', query)).items;
}

it('lists the queue oldest first', async () => {
  expect(await listPayouts()).toMatchObject([{ amountUzs: 50_000 }, { amountUzs: 70_000 }]);
});

it("finds a payout by the installer's phone", async () => {
  expect(await listPayouts({ search: secondInstaller.phone })).toMatchObject([
    { amountUzs: 70_000 },
  ]);
});

it('exports card numbers and holder names as text cells and amounts as numbers', async () => {
  const rows = await readSpreadsheet(sendBatch('export'));

  expect(rows.map((row) => row.slice(0, 3))).toEqual([
    ['Karta raqami', 'Karta egasi', 'Summa, so‘m'],
    ['8600123456784417', 'CARD HOLDER', 50_000],
    ['9860123456789019', '=NOW()', 70_000],
  ]);
});

it('claims and audits every exported payout', async () => {
  await sendBatch('export').expect(200);

  expect(await listPayouts()).toMatchObject([{ claimedBy: admin.id }, { claimedBy: admin.id }]);
  expect(await AuditEntry.count({ where: { action: 'payout.export' } })).toBe(2);
});

it('claims nothing if another administrator holds one of the payouts', async () => {
  const otherAdmin = await createAdmin();
  await sendPayoutAction(otherAdmin, payouts[1], 'reveal-card').expect(200);

  const response = await sendBatch('export');

  expect(describeError(response)).toBe('409 payout_claimed');
  expect(await listPayouts()).toMatchObject([{ claimedBy: null }, { claimedBy: otherAdmin.id }]);
});

it('gives one file to two administrators who export in opposite orders', async () => {
  const otherAdmin = await createAdmin();

  const responses = await Promise.all([
    sendBatch('export'),
    sendBatch('export', { payoutIds: payoutIds.toReversed() }, otherAdmin),
  ]);

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

it('marks a batch paid under one bank reference', async () => {
  await sendBatch('mark-paid', { bankReference: 'TT-7' }).expect(204);

  expect(await listPayouts({ state: 'paid' })).toMatchObject([
    { bankReference: 'TT-7' },
    { bankReference: 'TT-7' },
  ]);
});

it('marks nothing paid if one of the payouts is already decided', async () => {
  await sendPayoutAction(admin, payouts[1], 'reject').expect(200);

  const response = await sendBatch('mark-paid');

  expect(describeError(response)).toBe('409 payout_already_decided');
  expect(await listPayouts({ state: 'paid' })).toEqual([]);
});

it('refuses a batch that repeats a payout', async () => {
  const response = await sendBatch('export', {
    payoutIds: [payoutIds[0], payoutIds[0].toUpperCase()],
  });

  expect(describeError(response)).toBe('400 validation_failed');
});

it('refuses a batch with an unknown payout', async () => {
  const response = await sendBatch('export', { payoutIds: [payoutIds[0], randomUUID()] });

  expect(describeError(response)).toBe('404 not_found');
});
