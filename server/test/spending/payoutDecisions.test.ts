import { beforeEach, describe, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { Notification } from '../../src/models/Notification.js';
import {
  adjustBalance,
  createFundedInstaller,
  createPayout,
  getAvailableBalance,
  sendPayoutAction,
} from '../support/factories/spending.js';
import { createAdmin } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;
let payout;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createFundedInstaller(admin, 200_000);
  payout = await createPayout(installer, 150_000);
});

function sendAction(action, body) {
  return sendPayoutAction(admin, payout, action, body);
}

it('records the time, administrator and bank reference of a payment', async () => {
  const response = await sendAction('mark-paid', { bankReference: 'TT-20481' });

  expect(response.body).toMatchObject({
    state: 'paid',
    bankReference: 'TT-20481',
    decidedByName: 'Madina Yusupova',
    decidedAt: expect.stringMatching(/^2027-01-15T07:0/),
  });
});

it('counts a payout as paid without debiting it again', async () => {
  await sendAction('mark-paid').expect(200);

  expect(await getBody(installer, '/wallet')).toMatchObject({
    availableUzs: 50_000,
    paidUzs: 150_000,
  });
});

it('refuses a bank reference that contains the card number', async () => {
  const response = await sendAction('mark-paid', { bankReference: '8600 1234 5678 4417' });

  expect(describeError(response)).toBe('422 reference_contains_card_number');
});

it('restores the balance once when rejected twice', async () => {
  const responses = await sendInParallel(2, () => sendAction('reject'));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  expect(await getAvailableBalance(installer)).toBe(200_000);
});

it('shows the installer the reason of a rejection', async () => {
  await sendAction('reject', { reason: 'Karta bloklangan' }).expect(200);

  expect(await getBody(installer, `/payouts/${payout.id}`)).toMatchObject({
    state: 'rejected',
    rejectReason: 'Karta bloklangan',
  });
});

it('has one outcome when paid and rejected at once', async () => {
  const responses = await Promise.all([sendAction('mark-paid'), sendAction('reject')]);

  const { state } = await getBody(installer, `/payouts/${payout.id}`);
  const { availableUzs, paidUzs } = await getBody(installer, '/wallet');
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  expect({ state, availableUzs, paidUzs }).toBeOneOf([
    { state: 'paid', availableUzs: 50_000, paidUzs: 150_000 },
    { state: 'rejected', availableUzs: 200_000, paidUzs: 0 },
  ]);
});

it.each([
  ['mark-paid', 'payout_paid'],
  ['reject', 'payout_rejected'],
])('notifies the installer of %s', async (action, type) => {
  await sendAction(action).expect(200);

  expect(await Notification.findAll({ where: { refId: payout.id } })).toMatchObject([
    { userId: installer.id, type },
  ]);
});

it.each([
  [['mark-paid'], ['payout.mark_paid']],
  [
    ['reveal-card', 'release-claim', 'reject'],
    ['payout.reveal_card', 'payout.release_claim', 'payout.reject'],
  ],
])('audits %j', async (actions, expectedActions) => {
  for (const action of actions) await sendAction(action).expect(200);

  const entries = await AuditEntry.findAll({
    where: { targetId: payout.id, actorId: admin.id, installerId: installer.id },
    order: ['createdAt'],
  });
  expect(entries.map((entry) => entry.action)).toEqual(expectedActions);
});

it('gives the card number to one of two administrators', async () => {
  const otherAdmin = await createAdmin();

  const responses = await Promise.all([
    sendAction('reveal-card'),
    sendPayoutAction(otherAdmin, payout, 'reveal-card'),
  ]);

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

it('refuses to reveal the card of a paid payout', async () => {
  await sendAction('mark-paid').expect(200);

  expect(describeError(await sendAction('reveal-card'))).toBe('409 payout_already_decided');
});

describe('a claimed payout', () => {
  beforeEach(async () => {
    await sendAction('reveal-card').expect(200);
  });

  it('states by whom and when it was claimed', async () => {
    expect(await getBody(admin, `/admin/payouts/${payout.id}`)).toMatchObject({
      claimedBy: admin.id,
      claimedByName: 'Madina Yusupova',
      claimedAt: expect.stringMatching(/^2027-01-15T07:0/),
    });
  });

  it('is not rejected before its claim is released', async () => {
    expect(describeError(await sendAction('reject'))).toBe('409 payout_claim_not_released');
  });

  it('can be claimed by another administrator after its release', async () => {
    const otherAdmin = await createAdmin();
    await sendPayoutAction(otherAdmin, payout, 'release-claim').expect(200);

    expect((await sendPayoutAction(otherAdmin, payout, 'reveal-card')).status).toBe(200);
  });
});

describe.each([
  [
    'installer_blocked',
    () => admin.api.post(`/admin/users/${installer.id}/block`).send({ reason: 'Tekshiruv' }),
  ],
  ['negative_balance', () => adjustBalance(admin, installer, -50_001)],
])('with the hold %s', (holdReason, causeHold) => {
  it.each(['reveal-card', 'mark-paid'])('refuses %s of an unclaimed payout', async (action) => {
    await causeHold();

    expect(describeError(await sendAction(action))).toBe(`422 ${holdReason}`);
  });

  it('still marks a claimed payout paid', async () => {
    await sendAction('reveal-card').expect(200);
    await causeHold();

    expect((await sendAction('mark-paid')).body.state).toBe('paid');
  });
});
