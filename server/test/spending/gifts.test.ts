import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { Notification } from '../../src/models/Notification.js';
import {
  adjustBalance,
  createFundedInstaller,
  createGift,
  createGiftOrder,
  getAvailableBalance,
  getGiftStock,
  redeemGift,
  updateGift,
} from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;
let gift;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createFundedInstaller(admin, 200_000);
  gift = await createGift(admin, { costUzs: 150_000, stock: 3 });
});

async function getBalanceAndStock() {
  return {
    availableUzs: await getAvailableBalance(installer),
    stock: await getGiftStock(admin, gift),
  };
}

it('deducts the cost and one unit of stock', async () => {
  await createGiftOrder(installer, gift);

  expect(await getBalanceAndStock()).toEqual({ availableUzs: 50_000, stock: 2 });
});

it('refuses a gift above the balance and keeps its stock', async () => {
  await adjustBalance(admin, installer, -50_001).expect(201);

  expect(describeError(await redeemGift(installer, gift))).toBe('422 insufficient_balance');
  expect(await getGiftStock(admin, gift)).toBe(3);
});

it.each([
  [{ costUzs: 160_000 }, '409 gift_cost_changed'],
  [{ stock: 0 }, '422 gift_out_of_stock'],
  [{ active: false }, '422 gift_unavailable'],
])('refuses a redemption after the edit %j', async (changes, expectedError) => {
  await updateGift(admin, gift, changes).expect(200);

  expect(describeError(await redeemGift(installer, gift))).toBe(expectedError);
});

it('gives the last gift to one of 50 installers', async () => {
  await updateGift(admin, gift, { stock: 1 }).expect(200);
  const installers = await sendInParallel(50, () => createFundedInstaller(admin, 200_000));

  const responses = await sendInParallel(50, (index) => redeemGift(installers[index], gift));

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 49 });
  expect(await getGiftStock(admin, gift)).toBe(0);
});

it('places one order for parallel requests with one clientId', async () => {
  const clientId = randomUUID();

  const responses = await sendInParallel(10, () => redeemGift(installer, gift, { clientId }));

  expect(countStatuses(responses)).toEqual({ 201: 10 });
  expect(await getBalanceAndStock()).toEqual({ availableUzs: 50_000, stock: 2 });
});

it('refuses a used clientId with another gift', async () => {
  const clientId = randomUUID();
  await redeemGift(installer, gift, { clientId }).expect(201);

  const response = await redeemGift(installer, await createGift(admin), { clientId });

  expect(describeError(response)).toBe('409 client_id_conflict');
});

it('lists active gifts by cost, with those out of stock last', async () => {
  await createGift(admin, { costUzs: 10_000, stock: 0 });
  await createGift(admin, { costUzs: 20_000, active: false });
  await createGift(admin, { costUzs: 30_000 });

  const { items } = await getBody(installer, '/gifts');

  expect(items.map((item) => item.costUzs)).toEqual([30_000, 150_000, 10_000]);
});

it('refuses an image that was not uploaded', async () => {
  const response = await updateGift(admin, gift, { imageUrl: `/api/v1/files/${randomUUID()}` });

  expect(describeError(response)).toBe('422 invalid_photo');
});

it('audits the changed fields of an edit', async () => {
  await updateGift(admin, gift, { stock: 10 }).expect(200);

  const { oldValues, newValues } = await AuditEntry.findOne({ where: { action: 'gift.update' } });
  expect({ oldValues, newValues }).toEqual({ oldValues: { stock: 3 }, newValues: { stock: 10 } });
});

describe('with a placed order', () => {
  let order;

  beforeEach(async () => {
    order = await createGiftOrder(installer, gift);
  });

  function sendDecision(decision) {
    return admin.api
      .post(`/admin/gift-orders/${order.id}/${decision}`)
      .send({ reason: 'Omborda yo‘q' });
  }

  it('keeps the redeemed stock when an outdated form changes the name', async () => {
    const response = await updateGift(admin, gift, { name: 'Drel' });

    expect(response.body).toMatchObject({ name: 'Drel', stock: 2 });
  });

  it('refuses an outdated form that changes the stock', async () => {
    expect(describeError(await updateGift(admin, gift, { stock: 10 }))).toBe(
      '409 gift_stock_changed',
    );
  });

  it("keeps the order's name and cost after an edit", async () => {
    await updateGift(admin, gift, { name: 'Drel', costUzs: 900_000 }).expect(200);

    expect((await getBody(installer, '/gift-orders')).items).toEqual([order]);
  });

  it('restores balance and stock once when cancelled twice', async () => {
    const responses = await sendInParallel(2, () => sendDecision('cancel'));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    expect(await getBalanceAndStock()).toEqual({ availableUzs: 200_000, stock: 3 });
  });

  it('settles a handed gift without counting it as a paid payout', async () => {
    await sendDecision('fulfil').expect(200);

    const { items } = await getBody(installer, '/wallet/transactions');
    expect(items[0]).toMatchObject({ type: 'gift', state: 'paid' });
    expect(await getBody(installer, '/wallet')).toMatchObject({ availableUzs: 50_000, paidUzs: 0 });
  });

  it('refuses to cancel a handed order', async () => {
    await sendDecision('fulfil').expect(200);

    expect(describeError(await sendDecision('cancel'))).toBe('409 gift_order_already_decided');
  });

  it.each([
    ['fulfil', 'gift_order.fulfil', 'gift_order_handed'],
    ['cancel', 'gift_order.cancel', 'gift_order_cancelled'],
  ])('audits and announces %s', async (decision, action, type) => {
    await sendDecision(decision).expect(200);

    expect(await AuditEntry.findAll({ where: { targetId: order.id } })).toMatchObject([{ action }]);
    expect(await Notification.findAll({ where: { refId: order.id } })).toMatchObject([{ type }]);
  });

  it('warns the administrator of a negative balance', async () => {
    await adjustBalance(admin, installer, -60_000).expect(201);

    const { items } = await getBody(admin, '/admin/gift-orders', { state: 'placed' });

    expect(items).toMatchObject([{ id: order.id, holdReason: 'negative_balance' }]);
  });

  it('hides the order from other installers', async () => {
    const otherInstaller = await createInstaller();

    expect(describeError(await otherInstaller.api.get(`/gift-orders/${order.id}`))).toBe(
      '404 not_found',
    );
  });
});
