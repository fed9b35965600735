import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildPromoInput, createProduct, createPromo } from '../support/factories/catalogue.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function postPromo(overrides) {
  const admin = await createAdmin();
  const input = buildPromoInput(await createProduct(), overrides);
  return admin.api.post('/admin/promos').send(input);
}

it.each(['2027-02-01', '2027-01-31T19:30:00Z'])(
  'covers the whole Tashkent day of %s',
  async (day) => {
    const response = await postPromo({ startsAt: day, endsAt: day });

    expect(response.body).toMatchObject({
      startsAt: '2027-01-31T19:00:00.000Z',
      endsAt: '2027-02-01T18:59:59.999Z',
    });
  },
);

it('refuses an end before the start', async () => {
  const response = await postPromo({ startsAt: '2027-02-02', endsAt: '2027-02-01' });

  expect(response.body.fields).toEqual({ endsAt: 'must not precede startsAt' });
});

it('refuses an unknown product', async () => {
  expect(describeError(await postPromo({ productIds: [randomUUID()] }))).toBe(
    '422 product_unavailable',
  );
});

it('shows installers only the active promos', async () => {
  const product = await createProduct();
  await createPromo(product, { title: 'Faol' });
  await createPromo(product, { title: 'Tugagan', endsAt: '2027-01-14' });
  await createPromo(product, { title: 'Kelgusi', startsAt: '2027-01-16' });

  const { items } = await getBody(await createInstaller(), '/promos');

  expect(items).toMatchObject([{ title: 'Faol' }]);
});

it('finds a promo by its title with any apostrophe', async () => {
  const product = await createProduct();
  await createPromo(product, { title: 'Navro‘z aksiyasi' });
  await createPromo(product);

  const { items } = await getBody(await createAdmin(), '/admin/promos', { search: "navro'z" });

  expect(items).toMatchObject([{ title: 'Navro‘z aksiyasi' }]);
});
