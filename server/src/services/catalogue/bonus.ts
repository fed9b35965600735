import type { Promo } from '../../models/Promo.js';
import type { BonusBreakdown } from '../../schemas/bonus.js';

type BonusFactors = Pick<BonusBreakdown, 'bonusBase' | 'statusPct' | 'promoPct'>;
type PromoTerms = Pick<Promo, 'title' | 'extraPct' | 'productIds' | 'startsAt' | 'endsAt'>;

/** The program's bonus formula. Halves round up. */
export function calculateBonus({ bonusBase, statusPct, promoPct }: BonusFactors): number {
  return Math.round((bonusBase * (100 + statusPct + promoPct)) / 100);
}

/** Splits a total into the lines that users see. The promo line takes the rounding remainder. */
export function splitBonus(
  bonus: Pick<BonusBreakdown, 'bonusBase' | 'statusPct' | 'bonusTotal'>,
): Pick<BonusBreakdown, 'statusBonusUzs' | 'promoBonusUzs'> {
  const { bonusBase, statusPct, bonusTotal } = bonus;
  const totalWithoutPromo = calculateBonus({ bonusBase, statusPct, promoPct: 0 });
  return {
    statusBonusUzs: totalWithoutPromo - bonusBase,
    promoBonusUzs: bonusTotal - totalWithoutPromo,
  };
}

/** Of the promos that cover the product at `time`, the highest applies. */
export function findBestPromo(
  promos: PromoTerms[],
  productId: string,
  time: Date,
): PromoTerms | undefined {
  return promos
    .filter((promo) => promo.productIds.includes(productId))
    .filter((promo) => promo.startsAt <= time && time <= promo.endsAt)
    .sort((first, second) => second.extraPct - first.extraPct)[0];
}

export function createBonusBreakdown(
  terms: Pick<BonusBreakdown, 'bonusBase' | 'statusLevel' | 'statusPct'>,
  promo: PromoTerms | undefined,
): BonusBreakdown {
  const promoPct = promo?.extraPct ?? 0;
  const bonusTotal = calculateBonus({ promoPct, ...terms });
  return {
    promoTitle: promo?.title ?? null,
    promoPct,
    bonusTotal,
    ...terms,
    ...splitBonus({ bonusTotal, ...terms }),
  };
}
