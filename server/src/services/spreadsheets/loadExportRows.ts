import { ApiError } from '../../errors/ApiError.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';

/** A workbook is built in memory; this limit keeps the process below 500 MB. */
export const MAX_EXPORT_ROW_COUNT = 50_000;

/** Reads a whole list as one page, and so from one snapshot. A longer list is never truncated. */
export async function loadExportRows<Row>(
  listRows: (pageQuery: PageQuery) => Promise<Page<Row>>,
): Promise<Row[]> {
  const { items, nextCursor } = await listRows({ limit: MAX_EXPORT_ROW_COUNT });
  if (nextCursor) {
    throw new ApiError('export_too_large', `Export exceeds ${MAX_EXPORT_ROW_COUNT} rows`);
  }
  return items;
}
