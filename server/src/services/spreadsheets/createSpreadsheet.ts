import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { Download } from '../../schemas/responses.js';
import { shiftToTashkent } from '../../time/tashkent.js';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface SpreadsheetColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  getValue(row: Row): string | number | Date | null;
}

/** A string is always a text cell, so it is never evaluated as a formula or rounded as a number. */
function createCell(value: string | number | Date | null): Cell {
  if (value === null) return null;
  if (typeof value === 'string') return { value, type: String, format: '@' };
  if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
  // Spreadsheet dates have no zone, and the library writes the UTC fields.
  return { value: shiftToTashkent(value), type: Date, format: 'dd.mm.yyyy hh:mm' };
}

/** `fileName` includes the `.xlsx` extension. */
export async function createSpreadsheet<Row>(
  fileName: string,
  columns: SpreadsheetColumn<Row>[],
  rows: Row[],
): Promise<Download> {
  const headerCells = columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' }));
  const rowCells = rows.map((row) => columns.map((column) => createCell(column.getValue(row))));
  const content = await writeExcelFile([headerCells, ...rowCells], {
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
  return { content, contentType: XLSX_MEDIA_TYPE, fileName };
}
