import { ApiError } from '../../errors/ApiError.js';
import { isLabel, isModelHeader, isSerialHeader, isSerialValue } from './cellValues.js';
import type { ImportRow } from './importSheet.js';
import type { ProductLookup } from './productLookup.js';

export interface SheetLayout {
  serialColumnIndex: number;
  modelColumnIndex: number | undefined;
  /** Earlier rows are titles and the header. */
  firstDataRowNumber: number;
}

interface Column {
  index: number;
  header: string;
  values: string[];
}

/** A title can read like a header, so the last such row before the data is the header. */
function findHeaderRow(rows: ImportRow[]): ImportRow | undefined {
  let headerRow: ImportRow | undefined;
  for (const row of rows) {
    if (headerRow && row.cells.some(isSerialValue)) break;
    if (row.cells.some(isSerialHeader)) headerRow = row;
  }
  return headerRow;
}

function listColumns(rows: ImportRow[], headerRow: ImportRow | undefined): Column[] {
  const dataRows = rows.filter((row) => row.rowNumber > (headerRow?.rowNumber ?? 0));
  const columnCount = Math.max(0, ...rows.map((row) => row.cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headerRow?.cells[index] ?? '',
    values: dataRows.map((row) => row.cells[index] ?? ''),
  }));
}

function hasSerials({ values }: Column, products: ProductLookup): boolean {
  return values.some((value) => isSerialValue(value) && !products.findProductId(value));
}

/** Chooses by header if there is one, and otherwise by content. Never guesses between equals. */
function findSerialColumn(columns: Column[], products: ProductLookup): Column | undefined {
  const namedColumns = columns.filter((column) => isSerialHeader(column.header));
  const serialColumns = columns.filter((column) => hasSerials(column, products));
  const hasHeader = namedColumns.length > 0;
  const candidates = hasHeader ? namedColumns : serialColumns;
  if (candidates.length <= 1) return candidates[0];

  const preferredColumns = candidates.filter((column) =>
    hasHeader
      ? serialColumns.includes(column)
      : column.values.some((value) => products.hasKnownPrefix(value)),
  );
  if (preferredColumns.length === 1) return preferredColumns[0];
  const columnNumbers = candidates.map((column) => column.index + 1).join(', ');
  throw new ApiError(
    'import_ambiguous_columns',
    `Columns ${columnNumbers} could each hold the serials; give exactly one the header "Serial"`,
  );
}

function findModelColumn(columns: Column[], products: ProductLookup): Column | undefined {
  return (
    columns.find((column) => isModelHeader(column.header)) ??
    columns.find((column) => column.values.some((value) => products.findProductId(value)))
  );
}

/** Returns null if the sheet has no serial column. */
export function detectSheetLayout(
  sampleRows: ImportRow[],
  products: ProductLookup,
): SheetLayout | null {
  const headerRow = findHeaderRow(sampleRows);
  const columns = listColumns(sampleRows, headerRow);
  const serialColumn = findSerialColumn(columns, products);
  if (!serialColumn) return null;

  const otherColumns = columns.filter((column) => column !== serialColumn);
  const firstDataRow = sampleRows.find(({ cells }) => !isLabel(cells[serialColumn.index] ?? ''));
  return {
    serialColumnIndex: serialColumn.index,
    modelColumnIndex: findModelColumn(otherColumns, products)?.index,
    firstDataRowNumber: headerRow ? headerRow.rowNumber + 1 : (firstDataRow?.rowNumber ?? 1),
  };
}
