import { expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { buildProductInput, createProduct, createPromo } from '../support/factories/catalogue.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it('lists the bonus of each status level', async () => {
  await createProduct();

  const { items } = await getBody(await createInstaller(), '/products');

  expect(items[0].bonusByStatus).toEqual({ bronze: 100_000, silver: 110_000, gold: 120_000 });
});

it("gives the caller's expected bonus until the promo ends", async () => {
  await createPromo(await createProduct());

  const { items } = await getBody(await createInstaller({ statusLevel: 'gold' }), '/products');

  expect(items[0].expectedBonus).toMatchObject({
    bonusTotal: 130_000,
    expiresAt: '2027-01-31T18:59:59.999Z',
  });
});

it('expires the expected bonus when a scheduled promo starts', async () => {
  await createPromo(await createProduct(), { startsAt: '2027-01-20' });

  const { items } = await getBody(await createInstaller(), '/products');

  expect(items[0].expectedBonus).toMatchObject({
    bonusTotal: 100_000,
    expiresAt: '2027-01-19T19:00:00.000Z',
  });
});

it('hides a deactivated product from installers', async () => {
  const admin = await createAdmin();
  const product = await createProduct();

  await admin.api.put(`/admin/products/${product.id}`).send({ ...product.get(), active: false });

  expect((await getBody(await createInstaller(), '/products')).items).toEqual([]);
});

it('refuses the serial prefix of another active product', async () => {
  const admin = await createAdmin();
  await createProduct({ serialPrefix: 'ST50' });

  const response = await admin.api
    .post('/admin/products')
    .send(buildProductInput({ serialPrefix: 'st-50' }));

  expect(describeError(response)).toBe('409 serial_prefix_already_used');
});

it('finds a product by its prefix', async () => {
  await createProduct({ serialPrefix: 'ST50', modelName: 'Standard 50 L' });
  await createProduct();

  const { items } = await getBody(await createAdmin(), '/admin/products', { search: 'st5' });

  expect(items).toMatchObject([{ modelName: 'Standard 50 L' }]);
});

it('audits only the changed fields of an edit', async () => {
  const admin = await createAdmin();
  const product = await createProduct();

  await admin.api
    .put(`/admin/products/${product.id}`)
    .send({ ...product.get(), baseBonusUzs: 90_000 });

  const { oldValues, newValues } = await AuditEntry.findOne();
  expect([oldValues, newValues]).toEqual([{ baseBonusUzs: 100_000 }, { baseBonusUzs: 90_000 }]);
});
