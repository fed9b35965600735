import { expect, it } from 'vitest';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function putThresholds(thresholds) {
  const admin = await createAdmin();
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
