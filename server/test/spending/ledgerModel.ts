import { expect } from 'vitest';
import { submitInstallation } from '../support/factories/installations.js';
import { adjustBalance, redeemGift, requestPayout } from '../support/factories/spending.js';

/** The status rules that the test sets. Low thresholds let a short sequence cross them. */
export const LEVELS = [
  { level: 'bronze', minConfirmed: 0, bonusUzs: 100_000 },
  { level: 'silver', minConfirmed: 1, bonusUzs: 110_000 },
  { level: 'gold', minConfirmed: 3, bonusUzs: 120_000 },
];
export const GIFT = { costUzs: 80_000, stock: 2 };

/** The reference model holds plain records, `{ id, state, amountUzs }`, and no ledger. */
export function createModel() {
  return { installations: [], payouts: [], 'gift-orders': [], adjustedUzs: 0 };
}

function sumAmounts(records, ...states) {
  return records
    .filter(({ state }) => states.includes(state))
    .reduce((sum, { amountUzs }) => sum + amountUzs, 0);
}

function countApprovals(model) {
  return model.installations.filter(({ state }) => state === 'approved').length;
}

function findLevel(model) {
  return LEVELS.findLast(({ minConfirmed }) => countApprovals(model) >= minConfirmed);
}

export function calculateExpectedState(model) {
  const { installations, payouts, 'gift-orders': orders, adjustedUzs } = model;
  const confirmedUzs = sumAmounts(installations, 'approved') + adjustedUzs;
  const spentUzs =
    sumAmounts(payouts, 'requested', 'paid') + sumAmounts(orders, 'placed', 'handed');
  return {
    availableUzs: confirmedUzs - spentUzs,
    confirmedUzs,
    pendingUzs: sumAmounts(installations, 'pending'),
    paidUzs: sumAmounts(payouts, 'paid'),
    stock: GIFT.stock - orders.filter(({ state }) => state !== 'cancelled').length,
    confirmedCount: countApprovals(model),
    statusLevel: findLevel(model).level,
  };
}

/** The decision targets one of the newest records in any state, so refusals are tested too. */
function createDecision(resource, action, sourceState, targetState) {
  return async (model, { admin }, { recordIndex }) => {
    const record = model[resource].at(-1 - recordIndex);
    if (!record) return;
    const response = await admin.api
      .post(`/admin/${resource}/${record.id}/${action}`)
      .send({ reason: 'Sabab' });
    const isAllowed = record.state === sourceState;
    expect(response.status).toBe(isAllowed ? 200 : 409);
    if (isAllowed) record.state = targetState;
  };
}

const markPayoutPaid = createDecision('payouts', 'mark-paid', 'requested', 'paid');

/** Each operation sends its request, checks the status that the model predicts, and updates it. */
export const OPERATIONS = {
  async submit(model, { installer, product }) {
    const response = await submitInstallation(installer, { productId: product.id });
    expect(response.status).toBe(201);
    model.installations.push({
      id: response.body.id,
      state: 'pending',
      amountUzs: findLevel(model).bonusUzs,
    });
  },
  approve: createDecision('installations', 'approve', 'pending', 'approved'),
  reject: createDecision('installations', 'reject', 'pending', 'rejected'),
  reverse: createDecision('installations', 'reverse', 'approved', 'rejected'),

  async adjust(model, { admin, installer }, { amountUzs, isDebit }) {
    const signedAmountUzs = isDebit ? -amountUzs : amountUzs;
    await adjustBalance(admin, installer, signedAmountUzs).expect(201);
    model.adjustedUzs += signedAmountUzs;
  },

  async requestPayout(model, { installer }, { amountUzs }) {
    const isAllowed =
      amountUzs >= 50_000 && amountUzs <= calculateExpectedState(model).availableUzs;
    const { body } = await requestPayout(installer, amountUzs).expect(isAllowed ? 201 : 422);
    if (isAllowed) model.payouts.push({ id: body.id, state: 'requested', amountUzs });
  },
  async markPayoutPaid(model, fixtures, step) {
    if (calculateExpectedState(model).availableUzs >= 0)
      await markPayoutPaid(model, fixtures, step);
  },
  rejectPayout: createDecision('payouts', 'reject', 'requested', 'rejected'),

  async redeemGift(model, { installer, gift }) {
    const { availableUzs, stock } = calculateExpectedState(model);
    const isAllowed = stock > 0 && availableUzs >= GIFT.costUzs;
    const { body } = await redeemGift(installer, gift).expect(isAllowed ? 201 : 422);
    if (isAllowed)
      model['gift-orders'].push({ id: body.id, state: 'placed', amountUzs: GIFT.costUzs });
  },
  fulfilOrder: createDecision('gift-orders', 'fulfil', 'placed', 'handed'),
  cancelOrder: createDecision('gift-orders', 'cancel', 'placed', 'cancelled'),
};
