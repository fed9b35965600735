import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createCard,
  createFundedInstaller,
  createGift,
  createPayout,
  getAvailableBalance,
  redeemGift,
  requestPayout,
} from '../support/factories/spending.js';
import { createInstallation } from '../support/factories/installations.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createFundedInstaller(admin, 200_000);
});

it.each([
  [50_000, 150_000],
  [200_000, 0],
])('reserves a payout of %i and leaves %i', async (amountUzs, availableUzs) => {
  await createPayout(installer, amountUzs);

  expect(await getBody(installer, '/wallet')).toEqual({
    availableUzs,
    confirmedUzs: 200_000,
    pendingUzs: 0,
    paidUzs: 0,
  });
});

it('adds a pending ledger row that names the card', async () => {
  const payout = await createPayout(installer, 50_000);

  const { items } = await getBody(installer, '/wallet/transactions');
  expect(items[0]).toMatchObject({
    type: 'payout',
    state: 'pending',
    amountUzs: -50_000,
    refId: payout.id,
    title: 'Uzcard •••• 4417',
  });
});

it.each([
  [49_999, '422 payout_below_minimum'],
  [200_001, '422 insufficient_balance'],
  [-50_000, '400 validation_failed'],
  [50_000.5, '400 validation_failed'],
])('refuses a payout of %d with %s', async (amountUzs, expectedError) => {
  expect(describeError(await requestPayout(installer, amountUzs))).toBe(expectedError);
  expect((await getBody(admin, '/admin/payouts')).items).toEqual([]);
});

it('does not spend a pending bonus', async () => {
  await createInstallation(installer);

  expect(describeError(await requestPayout(installer, 250_000))).toBe('422 insufficient_balance');
});

it('accepts four of 50 parallel payouts of 50 000 from 200 000', async () => {
  const responses = await sendInParallel(50, () => requestPayout(installer, 50_000));

  expect(countStatuses(responses)).toEqual({ 201: 4, 422: 46 });
  expect(await getAvailableBalance(installer)).toBe(0);
});

it('accepts one of a simultaneous payout and gift of 150 000 each', async () => {
  const gift = await createGift(admin);

  const responses = await Promise.all([
    requestPayout(installer, 150_000),
    redeemGift(installer, gift),
  ]);

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 1 });
  expect(await getAvailableBalance(installer)).toBe(50_000);
});

it('returns one payout for parallel requests with one clientId', async () => {
  const clientId = randomUUID();

  const responses = await sendInParallel(10, () => requestPayout(installer, 200_000, { clientId }));

  expect(countStatuses(responses)).toEqual({ 201: 10 });
  expect(new Set(responses.map((response) => response.text)).size).toBe(1);
  expect(await getAvailableBalance(installer)).toBe(0);
});

it('refuses a used clientId with another amount', async () => {
  const clientId = randomUUID();
  await requestPayout(installer, 50_000, { clientId }).expect(201);

  const response = await requestPayout(installer, 60_000, { clientId });

  expect(describeError(response)).toBe('409 client_id_conflict');
});

it("refuses another installer's card", async () => {
  const otherCard = await createCard(await createInstaller());

  const response = await requestPayout(installer, 50_000, { cardId: otherCard.id });

  expect(describeError(response)).toBe('404 not_found');
});

it('refuses a removed card', async () => {
  await installer.api.delete(`/cards/${installer.card.id}`).expect(204);

  expect(describeError(await requestPayout(installer, 50_000))).toBe('404 not_found');
});

it('refuses a blocked installer', async () => {
  await admin.api.post(`/admin/users/${installer.id}/block`).send({ reason: 'Tekshiruv' });

  expect(describeError(await requestPayout(installer, 50_000))).toBe('403 account_not_active');
});

it('hides a payout from other installers', async () => {
  const payout = await createPayout(installer, 50_000);
  const otherInstaller = await createInstaller();

  expect(describeError(await otherInstaller.api.get(`/payouts/${payout.id}`))).toBe(
    '404 not_found',
  );
});
