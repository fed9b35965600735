import { beforeEach, describe, expect, it } from 'vitest';
import { createProduct, createPromo } from '../support/factories/catalogue.js';
import { importSerials } from '../support/factories/factorySerials.js';
import { createInstallation } from '../support/factories/installations.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody, sendInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;
let product;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
  product = await createProduct({ modelName: 'Premium 80 L', serialPrefix: 'PR80' });
});

function submitUnit(overrides) {
  return createInstallation(installer, { productId: product.id, ...overrides });
}

async function listFlags({ id }) {
  return (await getBody(admin, `/admin/installations/${id}`)).flags;
}

describe('factory list', () => {
  it('flags nothing before a list is imported', async () => {
    expect(await listFlags(await submitUnit())).toEqual([]);
  });

  it('flags a serial that is absent from a list imported after the submission', async () => {
    const installation = await submitUnit();

    await importSerials(admin, 'PR80A0001');

    expect(await listFlags(installation)).toEqual([{ type: 'unlisted_serial' }]);
  });

  it.each(['Premium 80 L', ''])(
    'clears the flag once the serial is listed with model "%s"',
    async (modelName) => {
      await importSerials(admin, 'PR80A0001');
      const installation = await submitUnit();

      await importSerials(admin, `${installation.serial},${modelName}`);

      expect(await listFlags(installation)).toEqual([]);
    },
  );

  it('flags a model that differs from the list', async () => {
    await createProduct({ modelName: 'Classic 50 L', serialPrefix: 'CL50' });
    const installation = await submitUnit();

    await importSerials(admin, `${installation.serial},Classic 50 L`);

    expect(await listFlags(installation)).toEqual([
      { type: 'factory_model_mismatch', factoryModelName: 'Classic 50 L' },
    ]);
  });
});

describe('serial prefix', () => {
  it.each([
    ['PR80S0001', 'Premium Slim'],
    ['XX80A0001', null],
  ])('flags %s, whose prefix belongs to %s', async (serial, prefixModelName) => {
    await createProduct({ modelName: 'Premium Slim', serialPrefix: 'PR80S' });

    expect(await listFlags(await submitUnit({ serial }))).toEqual([
      { type: 'prefix_model_mismatch', prefixModelName, expectedPrefix: 'PR80' },
    ]);
  });

  it('does not flag the model with the longest matching prefix', async () => {
    await createProduct({ modelName: 'Premium', serialPrefix: 'PR' });

    expect(await listFlags(await submitUnit())).toEqual([]);
  });
});

describe('location cluster', () => {
  const LOCATION = { lat: 41.3, lng: 69.24, submittedAt: '2027-01-14T19:01:00Z' };

  async function findClusterFlag(installation) {
    return (await listFlags(installation)).find((flag) => flag.type === 'location_cluster');
  }

  it('flags the first of five submissions within 50 m, whoever sent the others', async () => {
    const installation = await submitUnit({ ...LOCATION, lng: 69.24058 });
    const otherInstaller = await createInstaller();

    await sendInParallel(4, () => createInstallation(otherInstaller, LOCATION));

    expect(await findClusterFlag(installation)).toMatchObject({
      submissionCount: 5,
      nearbyInstallations: Array(4).fill({ distanceMeters: 48 }),
    });
  });

  it.each([
    ['52 m to the east', { ...LOCATION, lng: 69.24062 }],
    ['52 m to the north', { ...LOCATION, lat: 41.30047 }],
    ['from the previous Tashkent day', { ...LOCATION, submittedAt: '2027-01-14T18:59:00Z' }],
    ['without a location', {}],
  ])('does not flag four submissions when the fifth is %s', async (_, overrides) => {
    const [installation] = await sendInParallel(4, () => submitUnit(LOCATION));

    await submitUnit(overrides);

    expect(await findClusterFlag(installation)).toBeUndefined();
  });
});

describe('backdated promo', () => {
  const submittedAt = '2027-01-12T07:00:00Z';

  it('flags a promo that ended before receipt', async () => {
    await createPromo(product, { extraPct: 10, endsAt: '2027-01-13' });

    expect(await listFlags(await submitUnit({ submittedAt }))).toEqual([
      { type: 'backdated_promo', extraBonusUzs: 10_000 },
    ]);
  });

  it('reports only the gain over the promo that is active at receipt', async () => {
    await createPromo(product, { extraPct: 25, endsAt: '2027-01-13' });
    await createPromo(product, { extraPct: 10, startsAt: '2027-01-14' });

    expect(await listFlags(await submitUnit({ submittedAt }))).toEqual([
      { type: 'backdated_promo', extraBonusUzs: 15_000 },
    ]);
  });

  it('does not flag a promo that is still active at receipt', async () => {
    await createPromo(product);

    expect(await listFlags(await submitUnit({ submittedAt }))).toEqual([]);
  });
});

it('shows the installer a flagged installation as pending, without its flags', async () => {
  const { id } = await submitUnit({ serial: 'XX80A0001' });

  const installation = await getBody(installer, `/installations/${id}`);

  expect(installation.state).toBe('pending');
  expect(installation).not.toHaveProperty('flags');
});

it('lists the review queue oldest first and marks flagged items', async () => {
  await submitUnit({ serial: 'PR80A0001' });
  await submitUnit({ serial: 'XX80A0002' });

  const { items } = await getBody(admin, '/admin/review-queue');

  expect(items).toMatchObject([
    { serial: 'PR80A0001', isFlagged: false },
    { serial: 'XX80A0002', isFlagged: true },
  ]);
});
