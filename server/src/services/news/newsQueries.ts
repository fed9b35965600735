import { selectPage } from '../../database/pagination.js';
import { selectOptionalRow } from '../../database/queries.js';
import { requireRecord } from '../../errors/ApiError.js';
import type {
  AdminNewsItem,
  AdminNewsSummary,
  NewsItemView,
  NewsQuery,
  NewsSummary,
} from '../../schemas/news.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { FILE_URL_PREFIX } from '../files/fileAddresses.js';

const NEWS_STATE = `CASE WHEN published_at IS NULL THEN 'draft' ELSE 'published' END`;

const SUMMARY_COLUMNS = `id, title, excerpt, '${FILE_URL_PREFIX}' || image_id AS "imageUrl",
  ${NEWS_STATE} AS state, published_at AS "publishedAt", created_at AS "createdAt"`;

const SELECT_SUMMARIES = `SELECT ${SUMMARY_COLUMNS} FROM news_items`;
const SELECT_ITEM = `SELECT ${SUMMARY_COLUMNS}, body_md AS "bodyMd" FROM news_items WHERE id = $id`;

export function listPublishedNews(query: PageQuery): Promise<Page<NewsSummary>> {
  return selectPage<NewsSummary>(
    {
      select: SELECT_SUMMARIES,
      where: 'published_at IS NOT NULL',
      parameters: {},
      sortColumns: ['published_at', 'id'],
      direction: 'DESC',
      getSortTime: (item) => item.publishedAt,
    },
    query,
  );
}

export async function getPublishedNewsItem(id: string): Promise<NewsItemView> {
  const item = await selectOptionalRow<NewsItemView>(
    `${SELECT_ITEM} AND published_at IS NOT NULL`,
    { id },
  );
  return requireRecord(item, 'NewsItem', id);
}

export function listNews(query: NewsQuery): Promise<Page<AdminNewsSummary>> {
  return selectPage<AdminNewsSummary>(
    {
      select: SELECT_SUMMARIES,
      where: `($state::text IS NULL OR ${NEWS_STATE} = $state)
        AND ($textPattern::text IS NULL OR normalize_search_text(title) LIKE $textPattern)`,
      parameters: { state: query.state, ...createSearchPatterns(query.search) },
      sortColumns: ['created_at', 'id'],
      direction: 'DESC',
      getSortTime: (item) => item.createdAt,
    },
    query,
  );
}

export async function getNewsItem(id: string): Promise<AdminNewsItem> {
  return requireRecord(await selectOptionalRow<AdminNewsItem>(SELECT_ITEM, { id }), 'NewsItem', id);
}
