import { MAX_IMPORT_ROW_COUNT } from '../../config/limits.js';
import { ApiError } from '../../errors/ApiError.js';
import type { ImportRowError } from '../../schemas/factorySerials.js';
import { isRoundedNumber, isSerialHeader, isSerialValue, parseSerial } from './cellValues.js';
import { detectSheetLayout, type SheetLayout } from './detectSheetLayout.js';
import { readSampleRows, type ImportRow, type ImportSheet } from './importSheet.js';
import type { ProductLookup } from './productLookup.js';

const MAX_ROW_ERROR_COUNT = 1_000;
const MAX_ERROR_VALUE_LENGTH = 60;

export interface SerialList {
  productIdBySerial: Map<string, string | null>;
  /** Valid, repeated and invalid rows, without titles and headers. */
  rowCount: number;
  invalidCount: number;
  rowErrors: ImportRowError[];
  skippedSheetNames: string[];
}

type CellError = Pick<ImportRowError, 'code' | 'value'>;

/** A serial above the header counts as data, so that it is reported instead of being dropped. */
function isDataRow({ rowNumber, cells }: ImportRow, layout: SheetLayout): boolean {
  const serialCell = cells[layout.serialColumnIndex] ?? '';
  if (rowNumber < layout.firstDataRowNumber) return isSerialValue(serialCell);
  return !isSerialHeader(serialCell);
}

/** Adds the row's serial to `list`, or returns why the row is invalid. */
function addRow(
  list: SerialList,
  { rowNumber, cells }: ImportRow,
  { serialColumnIndex, modelColumnIndex, firstDataRowNumber }: SheetLayout,
  products: ProductLookup,
): CellError | null {
  const value = cells[serialColumnIndex] ?? '';
  if (rowNumber < firstDataRowNumber) return { code: 'serial_above_header', value };
  if (value === '') return { code: 'missing_serial', value };
  const serial = parseSerial(value);
  if (!serial) return { code: isRoundedNumber(value) ? 'rounded_serial' : 'invalid_serial', value };

  const modelCell = modelColumnIndex === undefined ? '' : (cells[modelColumnIndex] ?? '');
  const productId = modelCell === '' ? null : products.findProductId(modelCell);
  if (productId === undefined) return { code: 'unknown_model', value: modelCell };
  const previousProductId = list.productIdBySerial.get(serial);
  if (productId && previousProductId && productId !== previousProductId) {
    return { code: 'conflicting_model', value: modelCell };
  }
  list.productIdBySerial.set(serial, previousProductId ?? productId);
  return null;
}

function addRowError(list: SerialList, error: ImportRowError): void {
  list.invalidCount += 1;
  if (list.rowErrors.length < MAX_ROW_ERROR_COUNT) {
    // Without the copy, the slice would retain the whole cell in memory.
    const value = structuredClone(error.value.slice(0, MAX_ERROR_VALUE_LENGTH));
    list.rowErrors.push({ ...error, value });
  }
}

async function addSheet(
  list: SerialList,
  sheet: ImportSheet,
  products: ProductLookup,
): Promise<void> {
  const sampleRows = await readSampleRows(sheet.rows);
  const layout = detectSheetLayout(sampleRows, products);
  if (!layout) {
    if (sheet.name !== null && sampleRows.length > 0) list.skippedSheetNames.push(sheet.name);
    return;
  }
  for (const rows of [sampleRows, sheet.rows]) {
    for await (const row of rows) {
      if (!isDataRow(row, layout)) continue;
      list.rowCount += 1;
      if (list.rowCount > MAX_IMPORT_ROW_COUNT) {
        throw new ApiError('import_too_many_rows', `Row count exceeds ${MAX_IMPORT_ROW_COUNT}`);
      }
      const error = addRow(list, row, layout, products);
      if (error) addRowError(list, { sheetName: sheet.name, rowNumber: row.rowNumber, ...error });
    }
  }
}

export async function parseSerialList(
  sheets: ImportSheet[],
  products: ProductLookup,
): Promise<SerialList> {
  const list: SerialList = {
    productIdBySerial: new Map(),
    rowCount: 0,
    invalidCount: 0,
    rowErrors: [],
    skippedSheetNames: [],
  };
  for (const sheet of sheets) await addSheet(list, sheet, products);
  if (list.rowCount === 0) throw new ApiError('import_no_serials', 'File contains no serials');
  return list;
}
