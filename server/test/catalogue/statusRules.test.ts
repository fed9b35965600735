import { beforeEach, expect, it } from 'vitest';
import { createInstallation } from '../support/factories/installations.js';
import { createFundedInstaller, createPayout } from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { countStatuses, describeError, getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

function putThresholds(thresholds) {
  const items = thresholds.map((minConfirmed, index) => ({
    level: ['bronze', 'silver', 'gold'][index],
    minConfirmed,
    bonusMultiplierPct: index * 10,
  }));
  return admin.api.put('/admin/status-rules').send({ items });
}

it.each([
  [[0, 10, 25], 'gold'],
  [[0, 26, 50], 'bronze'],
])('recomputes levels for the thresholds %j', async (thresholds, expectedLevel) => {
  const installer = await createInstaller({ confirmedCount: 25, statusLevel: 'silver' });

  await putThresholds(thresholds);

  expect(await getBody(installer, '/me')).toMatchObject({ statusLevel: expectedLevel });
});

it.each([[[1, 20, 50]], [[0, 50, 20]], [[0, 20, 20]], [[0, 0, 20]], [[0, 20]]])(
  'refuses the thresholds %j',
  async (thresholds) => {
    expect(describeError(await putThresholds(thresholds))).toBe('422 invalid_status_rules');
  },
);

it('notifies each active installer whose level changes', async () => {
  const installers = await Promise.all(
    [
      { confirmedCount: 1 },
      { confirmedCount: 5 },
      { confirmedCount: 6 },
      { confirmedCount: 10 },
      { confirmedCount: 10, accountState: 'blocked' },
    ].map(createInstaller),
  );

  await putThresholds([0, 5, 10]);

  const pages = await Promise.all(installers.map((user) => getBody(user, '/notifications')));
  expect(pages.map(({ items }) => items.map((item) => item.body))).toEqual([
    [],
    ['Yangi darajangiz: Kumush.'],
    ['Yangi darajangiz: Kumush.'],
    ['Yangi darajangiz: Oltin.'],
    [],
  ]);
});

it('applies new thresholds during approvals and payout batches without a deadlock', async () => {
  const installers = await sendInParallel(6, () => createFundedInstaller(admin, 100_000));
  const installations = await sendInParallel(6, (index) => createInstallation(installers[index]));
  const [firstBatchIds, secondBatchIds] = await sendInParallel(2, () =>
    sendInParallel(6, async (index) => (await createPayout(installers[index], 50_000)).id),
  );

  const responses = await Promise.all([
    ...installations.map(({ id }) => admin.api.post(`/admin/installations/${id}/approve`)),
    admin.api.post('/admin/payouts/mark-paid').send({ payoutIds: firstBatchIds }),
    putThresholds([0, 1, 50]),
    admin.api.post('/admin/payouts/mark-paid').send({ payoutIds: secondBatchIds.toReversed() }),
  ]);

  expect(countStatuses(responses)).toEqual({ 200: 7, 204: 2 });
  expect((await getBody(admin, '/admin/users', { statusLevel: 'silver' })).items).toHaveLength(6);
});
