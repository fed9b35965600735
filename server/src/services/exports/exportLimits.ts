import { ApiError } from '../../errors/ApiError.js';
import type { Page } from '../../schemas/pagination.js';

export function createRowLimitError(maxRowCount: number): ApiError {
  return new ApiError('export_too_large', `Export exceeds ${maxRowCount} rows`);
}

/** An export reads its list as one page, and so from one snapshot. It is never truncated. */
export function requireAllItems<Item>({ items, nextCursor }: Page<Item>): Item[] {
  if (nextCursor) throw createRowLimitError(items.length);
  return items;
}
