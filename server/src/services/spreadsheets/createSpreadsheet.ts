import type { Download } from '../../schemas/responses.js';
import { shiftToTashkent } from '../../time/tashkent.js';
import { writeWorkbook, type CellValue } from './writeWorkbook.js';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface SpreadsheetColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  getValue(row: Row): CellValue;
}

/** Spreadsheet dates have no zone, and the library writes the UTC fields. */
function localizeValue(value: CellValue): CellValue {
  return value instanceof Date ? shiftToTashkent(value) : value;
}

/** `fileName` includes the `.xlsx` extension. */
export async function createSpreadsheet<Row>(
  fileName: string,
  columns: SpreadsheetColumn<Row>[],
  rows: Row[],
): Promise<Download> {
  const content = await writeWorkbook({
    columns: columns.map(({ header, width }) => ({ header, width })),
    rows: rows.map((row) => columns.map((column) => localizeValue(column.getValue(row)))),
  });
  return { content, contentType: XLSX_MEDIA_TYPE, fileName };
}
