import type { Product } from '../../src/models/Product.js';
import type { ProductInput } from '../../src/schemas/products.js';
import { promoInputSchema } from '../../src/schemas/promos.js';
import { createProduct } from '../../src/services/catalogue/products.js';
import { createPromo } from '../../src/services/catalogue/promos.js';
import type { ServiceContext } from '../../src/services/ServiceContext.js';
import { addSeconds } from '../../src/time/Clock.js';
import { DAY_SECONDS } from '../../src/time/durations.js';

type ProductRow = [
  series: ProductInput['series'],
  modelName: string,
  serialPrefix: string,
  priceUzs: number,
  baseBonusUzs: number,
];

const PRODUCT_ROWS: ProductRow[] = [
  ['classic', 'Classic 30 L', 'CL30', 1_150_000, 40_000],
  ['classic', 'Classic 50 L', 'CL50', 1_390_000, 50_000],
  ['classic', 'Classic 80 L', 'CL80', 1_690_000, 60_000],
  ['standard', 'Standard 50 L', 'ST50', 1_850_000, 70_000],
  ['standard', 'Standard 80 L', 'ST80', 2_190_000, 80_000],
  ['standard', 'Standard 100 L', 'ST100', 2_490_000, 85_000],
  ['premium', 'Premium 50 L', 'PR50', 2_750_000, 90_000],
  ['premium', 'Premium 80 L', 'PR80', 3_290_000, 100_000],
  ['premium', 'Premium 100 L', 'PR100', 3_790_000, 120_000],
];

const PROMOS = [
  { title: 'Classic haftaligi', extraPct: 15, series: 'classic', startDay: -75, endDay: -68 },
  { title: 'Mavsum aksiyasi', extraPct: 10, series: 'premium', startDay: -12, endDay: 23 },
  { title: 'Standard oyligi', extraPct: 20, series: 'standard', startDay: 30, endDay: 60 },
];

function getRelativeTimestamp(dayOffset: number): string {
  return addSeconds(new Date(), dayOffset * DAY_SECONDS).toISOString();
}

export async function loadCatalogue(context: ServiceContext, adminId: string): Promise<Product[]> {
  const products: Product[] = [];
  for (const [series, modelName, serialPrefix, priceUzs, baseBonusUzs] of PRODUCT_ROWS) {
    const input = { series, modelName, serialPrefix, priceUzs, baseBonusUzs, active: true };
    products.push(await createProduct(context, adminId, input));
  }

  for (const { title, extraPct, series, startDay, endDay } of PROMOS) {
    const input = promoInputSchema.parse({
      title,
      extraPct,
      productIds: products.filter((product) => product.series === series).map(({ id }) => id),
      startsAt: getRelativeTimestamp(startDay),
      endsAt: getRelativeTimestamp(endDay),
    });
    await createPromo(context, adminId, input);
  }
  return products;
}
