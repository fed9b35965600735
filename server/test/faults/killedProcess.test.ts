import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createProduct } from '../support/factories/catalogue.js';
import {
  createApprovedInstallation,
  createInstallation,
  submitInstallation,
} from '../support/factories/installations.js';
import { downloadFile } from '../support/factories/photos.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, getBody, sendInParallel } from '../support/requests.js';
import { lockTable } from './lockTable.js';
import { setUpFaultTests, startTwoServerProcesses } from './serverProcess.js';

setUpFaultTests();

const REQUEST_COUNT = 12;
const COMMITTED_COUNT = 4;

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
});

/**
 * Kills a node after some requests have committed and while the others are in progress, one of them
 * in mid-transaction. Then repeats every request on a second node, as a client without responses would.
 */
async function killAndRetry(user, sendRequest) {
  const [killedNode, survivingNode] = await startTwoServerProcesses();
  await sendInParallel(COMMITTED_COUNT, (index) =>
    sendRequest(killedNode.connectUser(user), index),
  );

  const { waitForBlockedStatement, releaseLock } = await lockTable('wallet_txs');
  const interruptedRequests = Promise.allSettled(
    Array.from({ length: REQUEST_COUNT - COMMITTED_COUNT }, (_, index) =>
      sendRequest(killedNode.connectUser(user), COMMITTED_COUNT + index),
    ),
  );
  await waitForBlockedStatement();
  await killedNode.stopProcess('SIGKILL');
  await Promise.all([interruptedRequests, releaseLock()]);

  await sendInParallel(REQUEST_COUNT, (index) =>
    sendRequest(survivingNode.connectUser(user), index),
  );
}

it('stores each retried submission once, with its photo', async () => {
  const productId = (await createProduct()).id;
  const clientIds = Array.from({ length: REQUEST_COUNT }, () => randomUUID());

  await killAndRetry(installer, (user, index) =>
    submitInstallation(user, { clientId: clientIds[index], serial: `PR80A000${index}`, productId }),
  );

  const { items } = await getBody(installer, '/installations');
  const photoResponses = await Promise.all(
    items.map(({ photoUrls }) => downloadFile(installer, photoUrls[0])),
  );
  expect(countStatuses(photoResponses)).toEqual({ 200: 12 });
  expect(await getBody(installer, '/wallet')).toMatchObject({ pendingUzs: 1_200_000 });
});

it('credits each retried approval once', async () => {
  const installations = await sendInParallel(REQUEST_COUNT, () => createInstallation(installer));

  await killAndRetry(admin, (user, index) =>
    user.api.post(`/admin/installations/${installations[index].id}/approve`),
  );

  expect(await getBody(installer, '/wallet')).toMatchObject({
    confirmedUzs: 1_200_000,
    pendingUzs: 0,
  });
  expect(await getBody(installer, '/me')).toMatchObject({ confirmedCount: 12 });
});

it('debits each retried payout once', async () => {
  await createApprovedInstallation(installer, admin, {
    productId: (await createProduct({ baseBonusUzs: 2_000_000 })).id,
  });
  const { body: card } = await installer.api
    .post('/cards')
    .send({ pan: '8600123456789012', holderName: 'AZIZ KARIMOV' });
  const clientIds = Array.from({ length: REQUEST_COUNT }, () => randomUUID());

  await killAndRetry(installer, (user, index) =>
    user.api
      .post('/payouts')
      .send({ clientId: clientIds[index], cardId: card.id, amountUzs: 50_000 }),
  );

  expect(await getBody(installer, '/wallet')).toMatchObject({ availableUzs: 1_400_000 });
});
