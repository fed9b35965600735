import { beforeEach, describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/transactions.js';
import { Card } from '../../src/models/Card.js';
import { eraseCards } from '../../src/services/cards/eraseCards.js';
import { decryptPan } from '../../src/services/cards/panEncryption.js';
import {
  addCard,
  createCard,
  createFundedInstaller,
  createPayout,
  SAMPLE_PAN,
  sendPayoutAction,
} from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { dumpDatabase } from '../support/testDatabase.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createFundedInstaller(admin, 200_000);
});

it.each([
  ['8600 0000 0000 1234', 'uzcard'],
  ['5614-0000-0000-1234', 'uzcard'],
  ['9860\u00A00000\u00A00000\u00A01234', 'humo'],
  ['4000000000001234', 'visa'],
  ['5500000000001234', 'mastercard'],
  ['2221000000001234', 'mastercard'],
  ['6262000000001234', 'other'],
])('saves %s as %s with its last digits', async (pan, brand) => {
  expect(await createCard(installer, { pan })).toMatchObject({ brand, maskedPan: '•••• 1234' });
});

it.each([
  { pan: '860012345678441' },
  { pan: '86001234567844170' },
  { pan: '8600abcd56784417' },
  { holderName: ' ' },
  { holderName: SAMPLE_PAN },
])('refuses the invalid card %j', async (overrides) => {
  expect(describeError(await addCard(installer, overrides))).toBe('400 validation_failed');
});

it('returns the saved card for a repeated request', async () => {
  expect(await createCard(installer)).toEqual(installer.card);
});

it('refuses a saved number under another holder name', async () => {
  const response = await addCard(installer, { holderName: 'OTHER HOLDER' });

  expect(describeError(response)).toBe('409 card_already_saved');
});

it('saves at most five cards, also in parallel', async () => {
  const responses = await sendInParallel(8, (index) =>
    addCard(installer, { pan: `986000000000000${index}` }),
  );

  expect(countStatuses(responses)).toEqual({ 201: 4, 422: 4 });
});

it('omits a removed card from the list', async () => {
  await installer.api.delete(`/cards/${installer.card.id}`).expect(204);

  expect((await getBody(installer, '/cards')).items).toEqual([]);
});

it("refuses to remove another installer's card", async () => {
  const otherInstaller = await createInstaller();

  const response = await otherInstaller.api.delete(`/cards/${installer.card.id}`);

  expect(describeError(response)).toBe('404 not_found');
});

it("keeps a payout's card after its removal", async () => {
  const payout = await createPayout(installer, 50_000);
  await installer.api.delete(`/cards/${installer.card.id}`).expect(204);

  const response = await sendPayoutAction(admin, payout, 'reveal-card');

  expect(response.body).toEqual({ pan: SAMPLE_PAN });
});

it("does not decrypt a number under another account's id", async () => {
  const { encryptedPan } = await Card.findByPk(installer.card.id);

  expect(() => decryptPan(server.context, { userId: admin.id, encryptedPan })).toThrow(
    'unable to authenticate',
  );
});

describe('after a payout is revealed, exported and paid', () => {
  let payout;

  beforeEach(async () => {
    payout = await createPayout(installer, 50_000);
    await sendPayoutAction(admin, payout, 'reveal-card').expect(200);
    await admin.api
      .post('/admin/payouts/export')
      .send({ payoutIds: [payout.id] })
      .expect(200);
    await sendPayoutAction(admin, payout, 'mark-paid').expect(200);
  });

  it('stores the full number in no table, as text or as bytes', async () => {
    const dump = await dumpDatabase();

    expect(dump).toContain('•••• 4417');
    expect(dump).not.toContain(SAMPLE_PAN);
    expect(dump).not.toContain(Buffer.from(SAMPLE_PAN).toString('hex'));
  });

  it('writes the full number to no log line', () => {
    expect(server.logLines.join()).toContain('/cards');
    expect(server.logLines.join()).not.toContain(SAMPLE_PAN);
  });

  it('returns the full number in no installer response', async () => {
    const paths = ['/cards', `/payouts/${payout.id}`, '/wallet/transactions', '/notifications'];
    const bodies = await Promise.all(paths.map((path) => getBody(installer, path)));

    expect(JSON.stringify([installer.card, payout, bodies])).not.toContain(SAMPLE_PAN);
  });

  it('eraseCards leaves no ciphertext, hash, last digits or holder name', async () => {
    const { panHash, encryptedPan } = await Card.findByPk(installer.card.id);

    await runInTransaction(() => eraseCards(installer.id));

    const dump = await dumpDatabase();
    const cardValues = [encryptedPan.toString('hex'), panHash, '•••• 4417', 'CARD HOLDER'];
    expect(cardValues.filter((value) => dump.includes(value))).toEqual([]);
  });

  it('eraseCards keeps the payout and its ledger row', async () => {
    await runInTransaction(() => eraseCards(installer.id));

    expect((await getBody(admin, '/admin/payouts')).items).toMatchObject([
      { id: payout.id, card: null },
    ]);
    expect(await getBody(installer, '/wallet')).toMatchObject({ paidUzs: 50_000 });
  });
});
