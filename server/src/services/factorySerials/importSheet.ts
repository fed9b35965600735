import { MAX_IMPORT_ROW_COUNT } from '../../config/limits.js';
import { ApiError } from '../../errors/ApiError.js';

/** The number of leading rows that determine a sheet's delimiter, header and columns. */
export const SAMPLE_ROW_COUNT = 100;

export interface ImportRow {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface ImportSheet {
  name: string | null;
  /** Rows with content. */
  rows: ImportRow[];
}

export function hasContent(row: ImportRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

/** Readers do not know the header yet, so they pass their row count less `SAMPLE_ROW_COUNT`. */
export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError('import_too_many_rows', `Row count exceeds ${MAX_IMPORT_ROW_COUNT}`);
  }
}
