import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse, type Info } from 'csv-parse';
import { ApiError } from '../../errors/ApiError.js';
import { isSerialHeader, isSerialValue } from './cellValues.js';
import {
  assertRowLimit,
  hasContent,
  SAMPLE_ROW_COUNT,
  type ImportRow,
  type ImportSheet,
} from './importSheet.js';

/** In order of preference: a comma is also the decimal separator of `1,23E+15`. */
const DELIMITERS = ['\t', ';', ',', '|'] as const;
const CHUNK_BYTES = 16 * 1024;
const MAX_RECORD_BYTES = 64 * 1024;
const MAX_COLUMN_COUNT = 256;
/** A spreadsheet saves its formatted empty rows too, up to this row. */
const MAX_SPREADSHEET_ROW_NUMBER = 1_048_576;

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

async function readRows(content: Buffer, delimiter: string, limit: number): Promise<ImportRow[]> {
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    splitIntoChunks(content),
  ).pipe(
    parse({
      delimiter,
      bom: true,
      info: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      max_record_size: MAX_RECORD_BYTES,
      ignore_last_delimiters: MAX_COLUMN_COUNT,
    }),
  );
  const rows: ImportRow[] = [];
  for await (const { record, info } of records) {
    const rowNumber = info.records + info.empty_lines;
    const row = { rowNumber, cells: record.map((cell) => cell.trim()) };
    if (hasContent(row)) rows.push(row);
    if (rowNumber > MAX_SPREADSHEET_ROW_NUMBER) assertRowLimit(rowNumber);
    assertRowLimit(rows.length - SAMPLE_ROW_COUNT);
    if (rows.length === limit) break;
  }
  return rows;
}

async function countRecognizedCells(content: Buffer, delimiter: string): Promise<number> {
  try {
    const rows = await readRows(content, delimiter, SAMPLE_ROW_COUNT);
    const cells = rows.flatMap((row) => row.cells);
    return cells.filter((cell) => isSerialHeader(cell) || isSerialValue(cell)).length;
  } catch (error) {
    // Quotes can be unbalanced under a delimiter that the file does not use.
    if (error instanceof CsvError) return 0;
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
  try {
    return { name: null, rows: await readRows(content, await detectDelimiter(content), Infinity) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('import_unreadable_file', `File is not valid CSV: ${error.message}`);
  }
}
