import { Product } from '../../models/Product.js';
import type { StatusLevel } from '../../models/StatusRule.js';
import type { CatalogueProduct } from '../../schemas/products.js';
import type { PromoView } from '../../schemas/promos.js';
import type { ServiceContext } from '../ServiceContext.js';
import { calculateBonus, createBonusBreakdown, findBestPromo } from './bonus.js';
import { listUnexpiredPromos } from './promoQueries.js';
import { getStatusPctByLevel } from './statusRules.js';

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
  const [products, promos, statusPctByLevel] = await Promise.all([
    Product.findAll({ where: { active: true }, order: ['priceUzs', 'modelName'], raw: true }),
    listUnexpiredPromos(now),
    getStatusPctByLevel(),
  ]);

  return products.map((product) => {
    const bonusBase = product.baseBonusUzs;
    const calculateLevelBonus = (level: StatusLevel): number =>
      calculateBonus({ bonusBase, statusPct: statusPctByLevel[level], promoPct: 0 });
    const breakdown = createBonusBreakdown(
      { bonusBase, statusLevel, statusPct: statusPctByLevel[statusLevel] },
      findBestPromo(promos, product.id, now),
    );
    return {
      ...product,
      bonusByStatus: {
        bronze: calculateLevelBonus('bronze'),
        silver: calculateLevelBonus('silver'),
        gold: calculateLevelBonus('gold'),
      },
      expectedBonus: { ...breakdown, expiresAt: findNextPromoBoundary(promos, product.id) },
    };
  });
}
