import { beforeEach, describe, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { getWallet } from '../../src/services/wallet/walletQueries.js';
import { createChatMessage, uploadChatImage } from '../support/factories/chat.js';
import {
  createApprovedInstallation,
  createInstallation,
  submitInstallation,
} from '../support/factories/installations.js';
import { listUploadedFiles } from '../support/factories/photos.js';
import { createDoneRequest, createTakenRequest } from '../support/factories/serviceRequests.js';
import {
  adjustBalance,
  createCard,
  createGift,
  createGiftOrder,
  createPayout,
  requestPayout,
  sendPayoutAction,
} from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { dumpDatabase } from '../support/testDatabase.js';
import { createApiClient, server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let installer;
let admin;

beforeEach(async () => {
  [installer, admin] = await Promise.all([createInstaller(), createAdmin()]);
});

function deleteAccount() {
  return installer.api.delete('/me').expect(204);
}

function blockAccount(reason) {
  return admin.api.post(`/admin/users/${installer.id}/block`).send({ reason }).expect(200);
}

function addBalance(amountUzs) {
  return adjustBalance(admin, installer, amountUzs).expect(201);
}

async function preparePayout() {
  await addBalance(50_000);
  installer.card = await createCard(installer, {
    pan: '8600123412341234',
    holderName: 'AZIZ KARIMOV',
  });
}

async function createRequestedPayout() {
  await preparePayout();
  return createPayout(installer, 50_000);
}

async function createPlacedGiftOrder() {
  await addBalance(50_000);
  return createGiftOrder(installer, await createGift(admin, { costUzs: 50_000 }));
}

function requestCode() {
  const registration = { phone: installer.phone, fullName: 'Aziz Karimov', regionId: 'UZ-NG' };
  return createApiClient().post('/auth/register').send(registration).expect(200);
}

async function registerAgain() {
  const { phone } = installer;
  await requestCode();
  const code = server.context.smsGateway.getLastCode(phone);
  return (await createApiClient().post('/auth/verify').send({ phone, code })).body.user;
}

describe('erasure', () => {
  it('leaves no name, phone, card, message or push token in any table', async () => {
    await sendPayoutAction(admin, await createRequestedPayout(), 'mark-paid').expect(200);
    await createChatMessage(installer, installer, { text: 'Men Azizman' });
    await installer.api.put('/push-token').send({ token: 'aziz', platform: 'ios' }).expect(204);
    await blockAccount('Aziz, surat soxta');
    await requestCode();

    await deleteAccount();

    const dump = await dumpDatabase();
    expect(dump).not.toMatch(/aziz| 1234/i);
    expect(dump).not.toContain(installer.phone);
  });

  it('keeps an audit entry without its phone numbers', async () => {
    const { id } = await AuditEntry.create({
      actorId: admin.id,
      action: 'installer.update',
      installerId: installer.id,
      oldValues: { phone: '+998901112233', regionId: 'UZ-TK' },
      createdAt: server.context.clock.getTime(),
    });

    await deleteAccount();

    expect((await AuditEntry.findByPk(id)).oldValues).toEqual({ regionId: 'UZ-TK' });
  });

  it('deletes the files of sent and unsent chat images', async () => {
    await createChatMessage(installer, installer, { imageUrl: await uploadChatImage(installer) });
    await uploadChatImage(admin, `/admin/chat/threads/${installer.id}/images`);

    await deleteAccount();

    expect(await listUploadedFiles()).toEqual([]);
  });

  it("keeps another installer's chat", async () => {
    const otherInstaller = await createInstaller();
    await createChatMessage(otherInstaller, otherInstaller);

    await deleteAccount();

    expect((await getBody(otherInstaller, '/chat/messages')).items).toHaveLength(1);
  });

  it.each(['pending', 'active', 'rejected', 'blocked'])(
    'revokes the session of a %s account',
    async (accountState) => {
      installer = await createInstaller({ accountState });

      await deleteAccount();

      expect(describeError(await installer.api.get('/me'))).toBe('401 unauthenticated');
    },
  );

  it("disconnects the account's sockets", async () => {
    const disconnection = waitForEvent(await connectSocket(installer), 'disconnect');

    await deleteAccount();

    expect(await disconnection).toBe('io server disconnect');
  });

  it('removes the account from the leaderboard', async () => {
    await createApprovedInstallation(installer, admin);

    await deleteAccount();

    const query = { scope: 'country', period: 'all' };
    const leaderboard = await getBody(await createInstaller(), '/leaderboard', query);
    expect(leaderboard.items.filter(({ count }) => count > 0)).toEqual([]);
  });
});

describe('the wallet', () => {
  it.each([70_000, -30_000])('zeroes a balance of %i', async (balanceUzs) => {
    await addBalance(balanceUzs);

    await deleteAccount();

    expect((await getWallet(installer.id)).availableUzs).toBe(0);
  });

  it('rejects a pending installation and cancels its bonus', async () => {
    const { id } = await createInstallation(installer);

    await deleteAccount();

    expect((await getBody(admin, `/admin/installations/${id}`)).state).toBe('rejected');
    expect((await getWallet(installer.id)).pendingUzs).toBe(0);
  });

  it.each([
    ['a requested payout', createRequestedPayout],
    ['a placed gift order', createPlacedGiftOrder],
    ['a taken service request', () => createTakenRequest(admin, installer)],
    ['an undecided fee', () => createDoneRequest(admin, installer, { feePayer: 'manufacturer' })],
  ])('refuses deletion during %s', async (_description, startWork) => {
    await startWork();

    expect(describeError(await installer.api.delete('/me'))).toBe('409 deletion_blocked');
  });

  it('accepts only one of a simultaneous payout and deletion', async () => {
    await preparePayout();

    const responses = await Promise.all([
      requestPayout(installer, 50_000),
      installer.api.delete('/me'),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it('previews the forfeited amounts and the blockers', async () => {
    await createRequestedPayout();
    await addBalance(70_000);
    await createInstallation(installer);

    expect(await getBody(installer, '/me/deletion-preview')).toEqual({
      availableUzs: 70_000,
      pendingUzs: 100_000,
      blockers: ['payout'],
    });
  });
});

describe('registering again', () => {
  it('creates a new pending account for the phone', async () => {
    await createApprovedInstallation(installer, admin);
    await deleteAccount();

    expect(await registerAgain()).toMatchObject({ accountState: 'pending', confirmedCount: 0 });
  });

  it('keeps the approved serials registered', async () => {
    const { serial } = await createApprovedInstallation(installer, admin);
    await deleteAccount();
    const newAccount = await createInstaller({ phone: installer.phone });

    const response = await submitInstallation(newAccount, { serial });

    expect(describeError(response)).toBe('409 serial_already_registered');
  });

  it('shows the earlier account to the administrator', async () => {
    await addBalance(-30_000);
    await blockAccount('Soxta surat');
    await deleteAccount();

    const { id } = await registerAgain();

    expect((await getBody(admin, `/admin/users/${id}/previous-accounts`)).items).toMatchObject([
      { id: installer.id, finalBalanceUzs: -30_000, wasBlocked: true },
    ]);
  });
});
