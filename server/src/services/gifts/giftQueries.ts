import { selectPage } from '../../database/pagination.js';
import { selectRows } from '../../database/queries.js';
import type { GiftQuery, GiftView } from '../../schemas/gifts.js';
import type { Page } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { FILE_URL_PREFIX } from '../files/fileAddresses.js';

/** Reads the `gifts` row aliased `g`. */
export const GIFT_IMAGE_URL_COLUMN = `'${FILE_URL_PREFIX}' || g.image_id AS "imageUrl"`;

const SELECT_GIFTS = `
  SELECT id, name, description, ${GIFT_IMAGE_URL_COLUMN}, cost_uzs AS "costUzs", stock, active,
    created_at AS "createdAt"
  FROM gifts g`;

/** Cheapest first, with the gifts that are out of stock at the end. */
export function listActiveGifts(): Promise<GiftView[]> {
  return selectRows<GiftView>(`${SELECT_GIFTS} WHERE active ORDER BY stock = 0, cost_uzs, id`);
}

export function listGifts(query: GiftQuery): Promise<Page<GiftView>> {
  return selectPage<GiftView>(
    {
      select: SELECT_GIFTS,
      where: `($state::text IS NULL OR active = ($state = 'active'))
        AND ($textPattern::text IS NULL OR normalize_search_text(name) LIKE $textPattern)`,
      parameters: { state: query.state, ...createSearchPatterns(query.search) },
      sortColumns: ['created_at', 'id'],
      direction: 'DESC',
      getSortTime: (gift) => gift.createdAt,
    },
    query,
  );
}
