import { ApiError } from '../../../errors/ApiError.js';
import {
  assertSheetRowCount,
  hasContent,
  MAX_COLUMN_COUNT,
  type ImportRow,
  type ImportSheet,
} from '../importSheet.js';
import type { WorkbookPart } from './listWorkbookParts.js';
import { openWorkbook } from './openWorkbook.js';
import { readCellText, type CellTables } from './readCellText.js';
import { streamXmlElements, type XmlElement } from './streamXmlElements.js';
import { assertWorkbookLimit } from './workbookLimits.js';

function rethrowReadError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError('import_unreadable_file', `File is not valid XLSX: ${String(error)}`);
}

/** Returns 0 for `A1` and 27 for `AB12`. */
function parseColumnIndex(cellReference: string): number {
  const letters = [...cellReference.replace(/\d/g, '')];
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function readCells(row: XmlElement, tables: CellTables): string[] {
  const cells: string[] = [];
  for (const cell of row.children) {
    const reference = cell.attributes.r;
    const columnIndex = reference ? parseColumnIndex(reference) : cells.length;
    if (columnIndex >= MAX_COLUMN_COUNT) break;
    while (cells.length < columnIndex) cells.push('');
    const text = readCellText(cell, tables);
    assertWorkbookLimit('cellLength', text.length);
    cells[columnIndex] = text.trim();
  }
  return cells;
}

async function* streamRows(part: WorkbookPart, tables: CellTables): AsyncGenerator<ImportRow> {
  let rowCount = 0;
  let rowNumber = 0;
  try {
    for await (const element of streamXmlElements(part, ['sheetData', 'row'])) {
      rowCount += 1;
      assertSheetRowCount(rowCount);
      rowNumber = parseInt(element.attributes.r ?? '', 10) || rowNumber + 1;
      const row = { rowNumber, cells: readCells(element, tables) };
      if (hasContent(row)) yield row;
    }
  } catch (error) {
    rethrowReadError(error);
  }
}

/**
 * Streams the rows through yauzl and saxen, because the XLSX libraries misread or exhaust memory:
 * read-excel-file decompresses a whole archive outside any heap limit and drops the leading zeros
 * of a number format, and ExcelJS's stream reader corrupts Cyrillic text at chunk boundaries.
 */
export async function readXlsxSheets(content: Buffer): Promise<ImportSheet[]> {
  const { sheets, tables } = await openWorkbook(content).catch(rethrowReadError);
  return sheets.map(({ name, part }) => ({
    name: sheets.length > 1 ? name : null,
    rows: streamRows(part, tables),
  }));
}
