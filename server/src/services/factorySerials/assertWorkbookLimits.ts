import { ApiError } from '../../errors/ApiError.js';
import { assertRowLimit, SAMPLE_ROW_COUNT } from './importSheet.js';
import { listZipEntries, streamZipEntry, type ZipEntry } from './listZipEntries.js';

const MAX_XML_BYTES = 100 * 1024 * 1024;
const MAX_CELL_COUNT = 4_000_000;
const MAX_TAG_LENGTH = 200;
/** The opening tag of a cell that is not empty, such as `<c r="B12" t="s">`. */
const CELL_TAG_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

interface WorkbookSize {
  xmlBytes: number;
  rowCount: number;
  /** Includes empty cells, because the reader fills each sheet's used range. */
  cellCount: number;
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function assertSize({ xmlBytes, rowCount, cellCount }: WorkbookSize): void {
  assertRowLimit(rowCount - SAMPLE_ROW_COUNT);
  if (xmlBytes > MAX_XML_BYTES || cellCount > MAX_CELL_COUNT) {
    throw new ApiError(
      'import_workbook_too_large',
      `Workbook exceeds ${MAX_XML_BYTES} uncompressed bytes or ${MAX_CELL_COUNT} cells`,
    );
  }
}

async function addEntrySize(size: WorkbookSize, entry: ZipEntry): Promise<void> {
  const previousCellCount = size.cellCount;
  let lastRowNumber = 0;
  let columnCount = 0;
  let overlap = '';
  for await (const chunk of streamZipEntry(entry)) {
    // The overlap completes a tag that spans two chunks; a tag seen twice changes no maximum.
    const xml = overlap + chunk.toString('latin1');
    overlap = xml.slice(-MAX_TAG_LENGTH);
    for (const [, letters = '', digits] of xml.matchAll(CELL_TAG_PATTERN)) {
      if (Number(digits) > lastRowNumber) size.rowCount += 1;
      lastRowNumber = Math.max(lastRowNumber, Number(digits));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
    size.xmlBytes += chunk.length;
    size.cellCount = previousCellCount + lastRowNumber * columnCount;
    assertSize(size);
  }
}

/** read-excel-file holds a whole workbook in memory and has no limits, so this measures it first. */
export async function assertWorkbookLimits(content: Buffer): Promise<void> {
  const size = { xmlBytes: 0, rowCount: 0, cellCount: 0 };
  for (const entry of listZipEntries(content)) {
    if (/\.(xml|rels)$/.test(entry.name)) await addEntrySize(size, entry);
  }
}
