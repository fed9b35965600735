import readExcelFile, { type Row, type Sheet } from 'read-excel-file/node';
import { ApiError } from '../../errors/ApiError.js';
import { assertWorkbookLimits } from './assertWorkbookLimits.js';
import { hasContent, type ImportSheet } from './importSheet.js';

/** A spreadsheet keeps 15 significant digits of a number. */
const MIN_ROUNDED_NUMBER = 1e15;

/** A rounded number becomes scientific notation, as it does in a saved CSV file. */
function formatCell(value: Row[number]): string {
  if (value === null) return '';
  if (typeof value === 'number' && value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  return String(value instanceof Date ? value.toJSON() : value);
}

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    await assertWorkbookLimits(content);
    return await readExcelFile(content);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_unreadable_file', `File is not valid XLSX: ${String(error)}`);
  }
}

/** Returns the sheets that have content. */
export async function readXlsxSheets(content: Buffer): Promise<ImportSheet[]> {
  const sheets = (await readWorkbook(content)).filter(({ data }) => data.length > 0);
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length > 1 ? sheet : null,
    rows: data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
      .filter(hasContent),
  }));
}
