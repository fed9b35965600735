import { ApiError } from '../../../errors/ApiError.js';

/** A small archive can expand a thousandfold. These bound the memory and duration of reading it. */
const WORKBOOK_LIMITS = {
  sheetCount: 1_000,
  totalSheetBytes: 400 * 1024 * 1024,
  sharedStringBytes: 64 * 1024 * 1024,
  sharedStringCount: 2_000_000,
  metadataBytes: 16 * 1024 * 1024,
  /** In characters. Fits a row that is formatted in all 16,384 columns. */
  elementLength: 512 * 1024,
  /** Excel's own limit, in characters. */
  cellLength: 32_767,
  elementDepth: 100,
};

export function assertWorkbookLimit(name: keyof typeof WORKBOOK_LIMITS, value: number): void {
  if (value > WORKBOOK_LIMITS[name]) {
    throw new ApiError(
      'import_workbook_too_large',
      `${name} ${value} exceeds ${WORKBOOK_LIMITS[name]}`,
    );
  }
}
