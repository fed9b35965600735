/** Later columns are not read. */
export const MAX_COLUMN_COUNT = 256;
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
