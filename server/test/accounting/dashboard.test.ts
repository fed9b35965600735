import { beforeEach, describe, expect, it } from 'vitest';
import { createProduct } from '../support/factories/catalogue.js';
import {
  createApprovedInstallation,
  createInstallation,
} from '../support/factories/installations.js';
import { createGift, createGiftOrder, createPayout } from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdminAt, createInstallerWithCard, sendDecision } from './ledgerActions.js';

setUpTestServer();

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstallerWithCard();
});

function getDashboard(period) {
  return getBody(admin, '/admin/dashboard', { period });
}

describe('installation statistics', () => {
  it.each([
    ['week', 7, '2027-01-09'],
    ['month', 30, '2026-12-17'],
    ['year', 12, '2026-02-01'],
  ])('fills an empty %s with %i intervals from %s', async (period, intervalCount, startDay) => {
    const { timeline } = (await getDashboard(period)).installations;

    expect(timeline).toHaveLength(intervalCount);
    expect(timeline[0]).toEqual({ startDay, installationCount: 0, bonusUzs: 0 });
  });

  it.each([
    ['week', '2027-01-13'],
    ['year', '2027-01-01'],
  ])(
    'counts an installation in the %s interval of its Tashkent submission time',
    async (period, startDay) => {
      await createApprovedInstallation(installer, admin, { submittedAt: '2027-01-12T19:30:00Z' });

      const { timeline } = (await getDashboard(period)).installations;

      expect(timeline).toContainEqual({ startDay, installationCount: 1, bonusUzs: 100_000 });
    },
  );

  it('excludes pending and reversed installations', async () => {
    await createApprovedInstallation(installer, admin);
    await createInstallation(installer);
    const { id } = await createApprovedInstallation(installer, admin);
    await sendDecision(admin, `installations/${id}/reverse`);

    const { totals } = (await getDashboard()).installations;

    expect(totals).toEqual({ installationCount: 1, bonusUzs: 100_000 });
  });

  it.each([
    ['2027-01-21', 1, 0],
    ['2027-01-22', 0, 1],
    ['2027-01-28', 0, 1],
    ['2027-01-29', 0, 0],
  ])(
    'on %s counts %i for the week and %i for the week before',
    async (day, count, previousCount) => {
      await createApprovedInstallation(installer, admin);
      admin = await createAdminAt(`${day}T07:00:00Z`);

      expect((await getDashboard('week')).installations).toMatchObject({
        totals: { installationCount: count },
        previousTotals: { installationCount: previousCount },
      });
    },
  );

  it('lists the region with the most installations first', async () => {
    await createApprovedInstallation(await createInstaller({ regionId: 'UZ-XO' }), admin);

    const { regions } = (await getDashboard()).installations;

    expect(regions[0]).toMatchObject({
      regionName: 'Xorazm viloyati',
      installationCount: 1,
      bonusUzs: 100_000,
    });
  });

  it('groups products by series', async () => {
    const product = await createProduct({ series: 'classic', baseBonusUzs: 30_000 });
    await createApprovedInstallation(installer, admin, { productId: product.id });
    await sendInParallel(2, () => createApprovedInstallation(installer, admin));

    expect((await getDashboard()).installations.series).toEqual([
      { series: 'classic', installationCount: 1, bonusUzs: 30_000 },
      { series: 'standard', installationCount: 0, bonusUzs: 0 },
      { series: 'premium', installationCount: 2, bonusUzs: 200_000 },
    ]);
  });
});

it('counts balances and unpaid payouts as liability, and pending bonuses apart', async () => {
  await sendInParallel(2, () => createApprovedInstallation(installer, admin));
  await createInstallation(installer);
  await createPayout(installer, 60_000);
  await createGiftOrder(installer, await createGift(admin, { costUzs: 20_000 }));
  await sendDecision(admin, `payouts/${(await createPayout(installer, 50_000)).id}/mark-paid`);

  expect((await getDashboard()).liability).toEqual({
    totalUzs: 150_000,
    availableUzs: 70_000,
    requestedPayoutUzs: 60_000,
    placedGiftUzs: 20_000,
    pendingBonusUzs: 100_000,
  });
});

describe('top installers', () => {
  it('ranks the current month and all time separately', async () => {
    await sendInParallel(2, () => createApprovedInstallation(installer, admin));
    admin = await createAdminAt('2027-02-10T07:00:00Z');
    await createApprovedInstallation(await createInstaller({ fullName: 'Botir' }), admin);

    expect((await getDashboard()).topInstallers).toMatchObject({
      month: [{ rank: 1, fullName: 'Botir', installationCount: 1 }],
      all: [
        { rank: 1, fullName: 'Aziz Karimov', installationCount: 2 },
        { rank: 2, fullName: 'Botir', installationCount: 1 },
      ],
    });
  });

  it('omits a blocked installer', async () => {
    await createApprovedInstallation(installer, admin);
    await sendDecision(admin, `users/${installer.id}/block`);

    expect((await getDashboard()).topInstallers).toEqual({ month: [], all: [] });
  });
});
