import { beforeEach, describe, expect, it } from 'vitest';
import {
  createApprovedInstallation,
  createInstallation,
} from '../support/factories/installations.js';
import {
  adjustBalance,
  createGift,
  createGiftOrder,
  createPayout,
} from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdminAt, createInstallerWithCard, sendDecision } from './ledgerActions.js';

setUpTestServer();

const FEBRUARY = '2027-02-10T07:00:00Z';

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstallerWithCard();
});

async function listStatements(month, filters = {}) {
  return (await getBody(admin, '/admin/statements', { month, ...filters })).items;
}

it('splits credits and debits by kind', async () => {
  const gift = await createGift(admin, { costUzs: 20_000 });
  await createApprovedInstallation(installer, admin);
  await adjustBalance(admin, installer, 7_000);
  await adjustBalance(admin, installer, -3_000);
  await createPayout(installer, 60_000);
  const order = await createGiftOrder(installer, gift);
  await sendDecision(admin, `gift-orders/${order.id}/cancel`);

  expect(await listStatements('2027-01')).toMatchObject([
    {
      openingUzs: 0,
      bonusUzs: 100_000,
      creditAdjustmentUzs: 7_000,
      refundUzs: 20_000,
      creditUzs: 127_000,
      payoutUzs: 60_000,
      giftUzs: 20_000,
      debitAdjustmentUzs: 3_000,
      debitUzs: 83_000,
      closingUzs: 44_000,
    },
  ]);
});

it.each([
  ['2027-01-31T18:30:00Z', { openingUzs: 100_000, creditUzs: 0 }],
  ['2027-01-31T19:30:00Z', { openingUzs: 0, creditUzs: 100_000 }],
])('credits a bonus confirmed at %s in that Tashkent month', async (time, expectedFebruary) => {
  const { id } = await createInstallation(installer);
  admin = await createAdminAt(time);

  await sendDecision(admin, `installations/${id}/approve`);

  expect(await listStatements('2027-02')).toMatchObject([expectedFebruary]);
  expect(await getBody(admin, '/admin/statements/totals', { month: '2027-02' })).toMatchObject(
    expectedFebruary,
  );
});

describe('with a bonus and a payout request in January', () => {
  let installation;
  let payout;
  let januaryStatements;

  beforeEach(async () => {
    installation = await createApprovedInstallation(installer, admin);
    payout = await createPayout(installer, 60_000);
    januaryStatements = await listStatements('2027-01');
    admin = await createAdminAt(FEBRUARY);
  });

  it('debits the payout in January', () => {
    expect(januaryStatements).toMatchObject([{ debitUzs: 60_000, closingUzs: 40_000 }]);
  });

  it.each(['reject', 'mark-paid'])(
    'keeps January unchanged after %s in February',
    async (decision) => {
      await sendDecision(admin, `payouts/${payout.id}/${decision}`);

      expect(await listStatements('2027-01')).toEqual(januaryStatements);
    },
  );

  it('keeps January unchanged after a reversal in February', async () => {
    await sendDecision(admin, `installations/${installation.id}/reverse`);

    expect(await listStatements('2027-01')).toEqual(januaryStatements);
  });

  it('refunds the rejected payout in February', async () => {
    await sendDecision(admin, `payouts/${payout.id}/reject`);

    expect(await listStatements('2027-02')).toMatchObject([
      { openingUzs: 40_000, refundUzs: 60_000, debitUzs: 0, closingUzs: 100_000 },
    ]);
  });

  it('closes the current month with the available balance of the wallet', async () => {
    await createInstallation(installer);
    await sendDecision(admin, `installations/${installation.id}/reverse`);

    const [statement] = await listStatements('2027-02');

    expect(statement.closingUzs).toBe(-60_000);
    expect(await getBody(installer, '/wallet')).toMatchObject({ availableUzs: -60_000 });
  });

  it.each([
    [
      '2027-01',
      [
        { kind: 'bonus', amountUzs: 100_000 },
        { kind: 'payout', amountUzs: -60_000 },
      ],
    ],
    ['2027-02', [{ kind: 'refund', amountUzs: 60_000 }]],
  ])('lists the movements of %s', async (month, expectedMovements) => {
    await sendDecision(admin, `payouts/${payout.id}/reject`);

    const page = await getBody(admin, `/admin/users/${installer.id}/ledger-movements`, { month });

    expect(page.items).toMatchObject(expectedMovements);
  });
});

it('omits an installer whose first ledger row is in a later month', async () => {
  admin = await createAdminAt(FEBRUARY);
  await adjustBalance(admin, installer, 10_000);

  expect(await listStatements('2027-01')).toEqual([]);
});

describe('with two installers', () => {
  beforeEach(async () => {
    await adjustBalance(admin, installer, 10_000);
    await adjustBalance(
      admin,
      await createInstaller({ fullName: 'G‘ayrat', regionId: 'UZ-BU' }),
      5_000,
    );
  });

  it.each([{ search: "g'ay" }, { regionId: 'UZ-BU' }])('filters by %o', async (filters) => {
    expect(await listStatements('2027-01', filters)).toMatchObject([{ fullName: 'G‘ayrat' }]);
  });

  it('continues at the cursor', async () => {
    const { nextCursor } = await getBody(admin, '/admin/statements', {
      month: '2027-01',
      limit: 1,
    });

    expect(await listStatements('2027-01', { cursor: nextCursor })).toMatchObject([
      { fullName: 'G‘ayrat' },
    ]);
  });

  it('sums both in the totals', async () => {
    const totals = await getBody(admin, '/admin/statements/totals', { month: '2027-01' });

    expect(totals).toMatchObject({ openingUzs: 0, creditUzs: 15_000, closingUzs: 15_000 });
  });
});

it('refuses a malformed month', async () => {
  const response = await admin.api.get('/admin/statements?month=2027-13');

  expect(describeError(response)).toBe('400 validation_failed');
});
