import { selectRows } from '../../database/queries.js';
import type { StatusLevel } from '../../models/StatusRule.js';
import type { CatalogueProduct, ProductView } from '../../schemas/products.js';
import type { PromoView } from '../../schemas/promos.js';
import type { ServiceContext } from '../ServiceContext.js';
import { calculateBonus, createBonusBreakdown, findBestPromo } from './bonus.js';
import { PRODUCT_COLUMNS } from './products.js';
import { listUnexpiredPromos } from './promoQueries.js';

interface ProductRow extends ProductView {
  statusPctByLevel: Record<StatusLevel, number>;
}

const SELECT_ACTIVE_PRODUCTS = `
  SELECT ${PRODUCT_COLUMNS},
    (SELECT json_object_agg(level, bonus_multiplier_pct) FROM status_rules) AS "statusPctByLevel"
  FROM products WHERE active ORDER BY price_uzs, model_name`;

function findNextPromoBoundary(promos: PromoView[], productId: string): Date | null {
  const boundaryTimes = promos
    .filter((promo) => promo.productIds.includes(productId))
    .map((promo) => (promo.state === 'scheduled' ? promo.startsAt : promo.endsAt).getTime());
  return boundaryTimes.length > 0 ? new Date(Math.min(...boundaryTimes)) : null;
}

/** Lists the active products with the bonus that an installer at `statusLevel` would earn now. */
export async function listCatalogue(
  context: ServiceContext,
  statusLevel: StatusLevel,
): Promise<CatalogueProduct[]> {
  const now = context.clock.getTime();
  const products = await selectRows<ProductRow>(SELECT_ACTIVE_PRODUCTS);
  const promos = await listUnexpiredPromos(now);

  return products.map((product) => {
    const { baseBonusUzs: bonusBase, statusPctByLevel } = product;
    const calculateLevelBonus = (level: StatusLevel): number =>
      calculateBonus({ bonusBase, statusPct: statusPctByLevel[level], promoPct: 0 });
    const breakdown = createBonusBreakdown(
      { bonusBase, statusLevel, statusPct: statusPctByLevel[statusLevel] },
      findBestPromo(promos, product.id, now),
    );
    return {
      bonusByStatus: {
        bronze: calculateLevelBonus('bronze'),
        silver: calculateLevelBonus('silver'),
        gold: calculateLevelBonus('gold'),
      },
      expectedBonus: { expiresAt: findNextPromoBoundary(promos, product.id), ...breakdown },
      ...product,
    };
  });
}
