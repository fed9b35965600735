import { ApiError } from '../../errors/ApiError.js';

/** Later columns are not read. */
export const MAX_COLUMN_COUNT = 256;
/** A spreadsheet saves its formatted empty rows too, up to this many. */
const MAX_SHEET_ROW_COUNT = 1_048_576;
const SAMPLE_ROW_COUNT = 100;

export interface ImportRow {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface ImportSheet {
  name: string | null;
  /** Rows with content. */
  rows: AsyncGenerator<ImportRow>;
}

export function assertSheetRowCount(rowCount: number): void {
  if (rowCount > MAX_SHEET_ROW_COUNT) {
    throw new ApiError(
      'import_too_many_rows',
      `Row count including empty rows exceeds ${MAX_SHEET_ROW_COUNT}`,
    );
  }
}

export function hasContent(row: ImportRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

/** Consumes the leading rows that determine the delimiter, header and columns. `rows` stays open. */
export async function readSampleRows(rows: AsyncGenerator<ImportRow>): Promise<ImportRow[]> {
  const sampleRows: ImportRow[] = [];
  while (sampleRows.length < SAMPLE_ROW_COUNT) {
    const result = await rows.next();
    if (result.done) break;
    sampleRows.push(result.value);
  }
  return sampleRows;
}
