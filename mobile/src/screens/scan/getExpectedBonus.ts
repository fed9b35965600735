import type { BonusBreakdown } from '@mohir-usta/common/bonusLines';
import type { CatalogueProduct } from '../../api/generated/types.gen';

/** Once a cached `expectedBonus` has expired, promises only the server's amount without a promo. */
export function getExpectedBonus({
  expectedBonus,
  bonusByStatus,
}: CatalogueProduct): BonusBreakdown {
  const { expiresAt, ...breakdown } = expectedBonus;
  if (expiresAt === null || Date.parse(expiresAt) >= Date.now()) return breakdown;
  return {
    ...breakdown,
    promoTitle: null,
    promoPct: 0,
    promoBonusUzs: 0,
    bonusTotal: bonusByStatus[breakdown.statusLevel],
  };
}
