import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { ApiError } from '../../errors/ApiError.js';
import { isSerialHeader, isSerialValue } from './cellValues.js';
import {
  assertSheetRowCount,
  hasContent,
  MAX_COLUMN_COUNT,
  readSampleRows,
  type ImportRow,
  type ImportSheet,
} from './importSheet.js';
import { splitIntoChunks } from './splitIntoChunks.js';

/** In order of preference: a comma is also the decimal separator of `1,23E+15`. */
const DELIMITERS = ['\t', ';', ',', '|'] as const;
const MAX_RECORD_BYTES = 64 * 1024;

function parseRecords(content: Buffer, delimiter: string): AsyncIterable<string[]> {
  return Readable.from(splitIntoChunks(content)).pipe(
    parse({
      delimiter,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_RECORD_BYTES,
      ignore_last_delimiters: MAX_COLUMN_COUNT,
    }),
  );
}

async function* streamRows(content: Buffer, delimiter: string): AsyncGenerator<ImportRow> {
  let rowNumber = 0;
  try {
    for await (const record of parseRecords(content, delimiter)) {
      rowNumber += 1;
      assertSheetRowCount(rowNumber);
      const row = { rowNumber, cells: record.map((cell) => cell.trim()) };
      if (hasContent(row)) yield row;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('import_unreadable_file', `File is not valid CSV: ${error.message}`);
  }
}

async function countRecognizedCells(content: Buffer, delimiter: string): Promise<number> {
  try {
    const rows = await readSampleRows(streamRows(content, delimiter));
    const cells = rows.flatMap((row) => row.cells);
    return cells.filter((cell) => isSerialHeader(cell) || isSerialValue(cell)).length;
  } catch (error) {
    // Quotes can be unbalanced under a delimiter that the file does not use.
    if (error instanceof ApiError && error.code === 'import_unreadable_file') return 0;
    throw error;
  }
}

/** Judges by content, because title rows and free text make counts of delimiters unreliable. */
async function detectDelimiter(content: Buffer): Promise<string> {
  let best = { delimiter: String(DELIMITERS[0]), cellCount: 0 };
  for (const delimiter of DELIMITERS) {
    const cellCount = await countRecognizedCells(content, delimiter);
    if (cellCount > best.cellCount) best = { delimiter, cellCount };
  }
  return best.delimiter;
}

export async function readCsvSheet(content: Buffer): Promise<ImportSheet> {
  return { name: null, rows: streamRows(content, await detectDelimiter(content)) };
}
