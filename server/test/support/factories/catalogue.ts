import { Product } from '../../../src/models/Product.js';
import { Promo } from '../../../src/models/Promo.js';
import { promoInputSchema } from '../../../src/schemas/promos.js';
import { server } from '../testServer.js';

let productCount = 0;

export function buildProductInput(overrides = {}) {
  productCount += 1;
  return {
    series: 'premium',
    modelName: 'Premium 80 L',
    serialPrefix: `TEST${productCount}`,
    priceUzs: 3_000_000,
    baseBonusUzs: 100_000,
    active: true,
    ...overrides,
  };
}

export function createProduct(overrides = {}) {
  return Product.create({
    ...buildProductInput(overrides),
    createdAt: server.context.clock.getTime(),
  });
}

export function buildPromoInput(product, overrides = {}) {
  return {
    title: 'Qishki aksiya',
    extraPct: 10,
    productIds: [product.id],
    startsAt: '2027-01-01',
    endsAt: '2027-01-31',
    ...overrides,
  };
}

export function createPromo(product, overrides = {}) {
  const input = promoInputSchema.parse(buildPromoInput(product, overrides));
  return Promo.create({ ...input, createdAt: server.context.clock.getTime() });
}
