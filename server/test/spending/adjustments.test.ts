import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { selectRows } from '../../src/database/queries.js';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { Notification } from '../../src/models/Notification.js';
import { createApprovedInstallation } from '../support/factories/installations.js';
import {
  adjustBalance,
  createCard,
  createGift,
  createPayout,
  getAvailableBalance,
  redeemGift,
  requestPayout,
} from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller({ confirmedCount: 19 });
});

describe('a manual adjustment', () => {
  it.each([30_000, -30_000])('of %i changes the balance', async (amountUzs) => {
    await adjustBalance(admin, installer, amountUzs).expect(201);

    expect(await getBody(admin, `/admin/users/${installer.id}/wallet`)).toEqual({
      availableUzs: amountUzs,
      confirmedUzs: amountUzs,
      pendingUzs: 0,
      paidUzs: 0,
    });
  });

  it.each([{ amountUzs: 0 }, { amountUzs: 0.5 }, { amountUzs: -1_000_000_001 }, { reason: ' ' }])(
    'is refused with %j',
    async (overrides) => {
      const response = await adjustBalance(admin, installer, 30_000, overrides);

      expect(describeError(response)).toBe('400 validation_failed');
    },
  );

  it('is applied, audited and announced once per clientId', async () => {
    const clientId = randomUUID();

    await sendInParallel(5, () =>
      adjustBalance(admin, installer, 30_000, { clientId }).expect(201),
    );

    expect(await getAvailableBalance(installer)).toBe(30_000);
    expect(await AuditEntry.count({ where: { action: 'installer.adjust_balance' } })).toBe(1);
    expect(await Notification.count({ where: { type: 'balance_adjusted' } })).toBe(1);
  });

  it('is refused when its clientId is used for another installer', async () => {
    const clientId = randomUUID();
    const installers = [installer, await createInstaller()];

    const responses = await sendInParallel(2, (index) =>
      adjustBalance(admin, installers[index], 30_000, { clientId }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });

  it("appears with its reason in the console's history", async () => {
    await adjustBalance(admin, installer, 30_000, { reason: 'Seminar' }).expect(201);

    const { items } = await getBody(admin, `/admin/users/${installer.id}/wallet/transactions`);

    expect(items).toMatchObject([{ type: 'adjustment', amountUzs: 30_000, reason: 'Seminar' }]);
  });

  it('is hidden from other installers', async () => {
    const { body } = await adjustBalance(admin, installer, 30_000).expect(201);
    const otherInstaller = await createInstaller();

    expect(describeError(await otherInstaller.api.get(`/adjustments/${body.id}`))).toBe(
      '404 not_found',
    );
  });
});

describe('the reversal of a twentieth approval', () => {
  let installation;

  beforeEach(async () => {
    installation = await createApprovedInstallation(installer, admin);
  });

  function reverseApproval() {
    return admin.api
      .post(`/admin/installations/${installation.id}/reverse`)
      .send({ reason: 'Soxta surat' });
  }

  it('keeps the bonus row confirmed and offsets it', async () => {
    await reverseApproval().expect(200);

    expect((await getBody(installer, '/wallet/transactions')).items).toMatchObject([
      { type: 'adjustment', state: 'confirmed', amountUzs: -100_000 },
      { type: 'bonus', state: 'confirmed', amountUzs: 100_000 },
    ]);
  });

  it('gives the adjustment its reason and installation', async () => {
    await reverseApproval().expect(200);

    const { items } = await getBody(installer, '/wallet/transactions');
    expect(await getBody(installer, `/adjustments/${items[0].refId}`)).toMatchObject({
      kind: 'reversal',
      reason: 'Soxta surat',
      sourceId: installation.id,
    });
  });

  it('lowers the count and the level', async () => {
    await reverseApproval().expect(200);

    expect(installation.installer).toMatchObject({ confirmedCount: 20, statusLevel: 'silver' });
    expect(await getBody(installer, '/me')).toMatchObject({
      confirmedCount: 19,
      statusLevel: 'bronze',
    });
  });

  it('lowers the leaderboard counters', async () => {
    await reverseApproval().expect(200);

    expect(await selectRows('SELECT * FROM leaderboard_counters WHERE count > 0')).toEqual([]);
  });

  it('applies once', async () => {
    const responses = await sendInParallel(5, reverseApproval);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
    expect(await getAvailableBalance(installer)).toBe(0);
  });

  it('blocks spending if the bonus was already spent', async () => {
    installer.card = await createCard(installer);
    const gift = await createGift(admin, { costUzs: 1 });
    await createPayout(installer, 50_000);

    await reverseApproval().expect(200);

    expect(await getAvailableBalance(installer)).toBe(-50_000);
    expect(describeError(await requestPayout(installer, 50_000))).toBe('422 insufficient_balance');
    expect(describeError(await redeemGift(installer, gift))).toBe('422 insufficient_balance');
  });
});
