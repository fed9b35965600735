import { ApiError } from '../../errors/ApiError.js';
import type { Page } from '../../schemas/pagination.js';

/** A workbook is built in memory; these limits keep the process below 500 MB. */
export const MAX_INSTALLATION_ROW_COUNT = 20_000;
export const MAX_STATEMENT_ROW_COUNT = 55_000;

export function createRowLimitError(maxRowCount: number): ApiError {
  return new ApiError('export_too_large', `Export exceeds ${maxRowCount} rows`);
}

/** An export reads its list as one page, and so from one snapshot. It is never truncated. */
export function requireAllItems<Item>({ items, nextCursor }: Page<Item>): Item[] {
  if (nextCursor) throw createRowLimitError(items.length);
  return items;
}
