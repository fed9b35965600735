import { selectPage } from '../../database/pagination.js';
import { isUniqueViolation } from '../../database/queries.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Product } from '../../models/Product.js';
import type { Page } from '../../schemas/pagination.js';
import type { ProductInput, ProductQuery, ProductView } from '../../schemas/products.js';
import { createSearchPatterns } from '../../text/search.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';

export const PRODUCT_COLUMNS = `id, series, model_name AS "modelName", serial_prefix AS "serialPrefix",
  price_uzs AS "priceUzs", base_bonus_uzs AS "baseBonusUzs", active`;

function rethrowPrefixConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'products_serial_prefix_key')) throw error;
  throw new ApiError(
    'serial_prefix_already_used',
    'serialPrefix belongs to another active product',
  );
}

export function listProducts(query: ProductQuery): Promise<Page<ProductView>> {
  const { search, series, state } = query;
  return selectPage<ProductView & { createdAt: Date }>(
    {
      select: `SELECT ${PRODUCT_COLUMNS}, created_at AS "createdAt" FROM products`,
      where: `($series::text IS NULL OR series = $series)
        AND ($state::text IS NULL OR active = ($state = 'active'))
        AND ($textPattern::text IS NULL OR serial_prefix LIKE $serialPattern
          OR normalize_search_text(model_name) LIKE $textPattern)`,
      parameters: { series, state, ...createSearchPatterns(search) },
      sortColumns: ['created_at', 'id'],
      direction: 'DESC',
      getSortTime: (product) => product.createdAt,
    },
    query,
  );
}

export function createProduct(
  context: ServiceContext,
  actorId: string,
  input: ProductInput,
): Promise<Product> {
  return runInTransaction(async () => {
    const now = context.clock.getTime();
    const product = await Product.create({
      ...input,
      deactivatedAt: input.active ? null : now,
      createdAt: now,
    });
    await recordAuditEntry(context, {
      actorId,
      action: 'product.create',
      targetId: product.id,
      newValues: input,
    });
    return product;
  }).catch(rethrowPrefixConflict);
}

export function updateProduct(
  context: ServiceContext,
  actorId: string,
  productId: string,
  input: ProductInput,
): Promise<Product> {
  return runInTransaction(async () => {
    const product = requireRecord(
      await Product.findByPk(productId, { lock: true }),
      'Product',
      productId,
    );
    await recordAuditEntry(context, {
      actorId,
      action: 'product.update',
      targetId: productId,
      ...describeChanges(product, input),
    });
    const deactivatedAt = input.active ? null : (product.deactivatedAt ?? context.clock.getTime());
    return product.update({ ...input, deactivatedAt });
  }).catch(rethrowPrefixConflict);
}
