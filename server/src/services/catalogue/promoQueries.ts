import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow, selectRows } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type { Page } from '../../schemas/pagination.js';
import type { PromoQuery, PromoView } from '../../schemas/promos.js';
import { createSearchPatterns } from '../../text/search.js';
import type { ServiceContext } from '../ServiceContext.js';

const PROMO_STATE = `CASE WHEN starts_at > $time THEN 'scheduled'
  WHEN ends_at < $time THEN 'ended' ELSE 'active' END`;

const SELECT_PROMOS = `
  SELECT id, title, extra_pct AS "extraPct", product_ids AS "productIds",
    starts_at AS "startsAt", ends_at AS "endsAt", ${PROMO_STATE} AS state
  FROM promos`;

/** Lists the promos that are active or scheduled at `time`, highest first. */
export function listUnexpiredPromos(time: Date): Promise<PromoView[]> {
  return selectRows(
    `${SELECT_PROMOS} WHERE ends_at >= $time ORDER BY extra_pct DESC, ends_at, id`,
    { time },
  );
}

export async function listActivePromos(context: ServiceContext): Promise<PromoView[]> {
  const promos = await listUnexpiredPromos(context.clock.getTime());
  return promos.filter((promo) => promo.state === 'active');
}

export async function getPromo(context: ServiceContext, promoId: string): Promise<PromoView> {
  const promo = await selectOptionalRow<PromoView>(`${SELECT_PROMOS} WHERE id = $promoId`, {
    promoId,
    time: context.clock.getTime(),
  });
  return requireRecord(promo, 'Promo', promoId);
}

export function listPromos(context: ServiceContext, query: PromoQuery): Promise<Page<PromoView>> {
  const { search, state } = query;
  return selectPage<PromoView>(
    {
      select: SELECT_PROMOS,
      where: `($state::text IS NULL OR ${PROMO_STATE} = $state)
        AND ($textPattern::text IS NULL OR normalize_search_text(title) LIKE $textPattern)`,
      parameters: { state, time: context.clock.getTime(), ...createSearchPatterns(search) },
      sortColumns: ['ends_at', 'id'],
      direction: 'DESC',
      getSortTime: (promo) => promo.endsAt,
    },
    query,
  );
}
