import { Product } from '../../models/Product.js';
import { normalizeSerial } from '../../text/serial.js';

export interface ProductLookup {
  /** Accepts a model's name or its serial prefix, in any case and spacing. */
  findProductId(cell: string): string | undefined;
  hasKnownPrefix(cell: string): boolean;
}

/** Russian lists write the litre sign as Л. */
function createModelKey(text: string): string {
  return normalizeSerial(text).replace(/Л$/, 'L');
}

export async function loadProductLookup(): Promise<ProductLookup> {
  // Active products come last, so they replace inactive ones with the same key.
  const products = await Product.findAll({ order: ['active', 'createdAt', 'id'], raw: true });
  const productIdByKey = new Map([
    ...products.map(({ id, serialPrefix }) => [serialPrefix, id] as const),
    ...products.map(({ id, modelName }) => [createModelKey(modelName), id] as const),
  ]);
  return {
    findProductId: (cell) => productIdByKey.get(createModelKey(cell)),
    hasKnownPrefix: (cell) =>
      products.some(({ serialPrefix }) => normalizeSerial(cell).startsWith(serialPrefix)),
  };
}
