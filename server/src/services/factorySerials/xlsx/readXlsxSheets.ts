import { ApiError } from '../../../errors/ApiError.js';
import { hasContent, MAX_COLUMN_COUNT, type ImportRow, type ImportSheet } from '../importSheet.js';
import { joinTextRuns, openWorkbook, type Workbook } from './openWorkbook.js';
import {
  decodeXmlText,
  getAttribute,
  listElements,
  streamElements,
  type XmlElement,
} from './xmlElements.js';
import type { ZipEntry } from './zipEntries.js';

const MAX_SHEET_BYTES = 400 * 1024 * 1024;
/** A spreadsheet keeps 15 significant digits of a number. */
const MIN_ROUNDED_NUMBER = 1e15;

function rethrowReadError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError('import_unreadable_file', `File is not valid XLSX: ${String(error)}`);
}

/** Returns 0 for `A1` and 27 for `AB12`. */
function parseColumnIndex(cellReference: string): number {
  const letters = [...cellReference.replace(/\d/g, '')];
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** A rounded number becomes scientific notation, as it does in a saved CSV file. */
function formatNumber(value: number, paddedLength = 0): string {
  if (value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  return String(value).padStart(paddedLength, '0');
}

function readCellText(cell: XmlElement, { sharedStrings, paddedLengths }: Workbook): string {
  const type = getAttribute(cell, 't') ?? 'n';
  if (type === 'inlineStr') return joinTextRuns(cell);
  const value = listElements(cell.content, 'v')[0]?.content;
  if (!value) return '';
  if (type === 'n')
    return formatNumber(Number(value), paddedLengths[Number(getAttribute(cell, 's') ?? 0)]);
  if (type !== 's') return decodeXmlText(value);

  const text = sharedStrings[Number(value)];
  if (text === undefined) throw new Error(`Shared string ${value} does not exist`);
  return text;
}

function readCells(row: XmlElement, workbook: Workbook): string[] {
  const cells: string[] = [];
  for (const cell of listElements(row.content, 'c')) {
    const reference = getAttribute(cell, 'r');
    const columnIndex = reference ? parseColumnIndex(reference) : cells.length;
    if (columnIndex >= MAX_COLUMN_COUNT) break;
    while (cells.length < columnIndex) cells.push('');
    cells.push(readCellText(cell, workbook).trim());
  }
  return cells;
}

async function* streamRows(entry: ZipEntry, workbook: Workbook): AsyncGenerator<ImportRow> {
  let rowNumber = 0;
  try {
    for await (const element of streamElements(entry, 'row', MAX_SHEET_BYTES)) {
      rowNumber = parseInt(getAttribute(element, 'r') ?? '', 10) || rowNumber + 1;
      const row = { rowNumber, cells: readCells(element, workbook) };
      if (hasContent(row)) yield row;
    }
  } catch (error) {
    rethrowReadError(error);
  }
}

/**
 * Streams the rows. read-excel-file parses a whole workbook in memory without yielding, which for a
 * 20 MB file takes about 500 MB and blocks every other request.
 */
export async function readXlsxSheets(content: Buffer): Promise<ImportSheet[]> {
  const workbook = await openWorkbook(content).catch(rethrowReadError);
  return workbook.sheets.map(({ name, entry }) => ({
    name: workbook.sheets.length > 1 ? name : null,
    rows: streamRows(entry, workbook),
  }));
}
