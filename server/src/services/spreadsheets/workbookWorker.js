// JavaScript, so that a worker thread loads the same file from src/ and from dist/.
import writeExcelFile from 'write-excel-file/node';

/**
 * A string is always a text cell, so it is never evaluated as a formula or rounded as a number.
 * @param {import('./writeWorkbook.js').CellValue} value
 * @returns {import('write-excel-file/node').Cell}
 */
function createCell(value) {
  if (value === null) return null;
  if (typeof value === 'string') return { value, type: String, format: '@' };
  if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
  return { value, type: Date, format: 'dd.mm.yyyy hh:mm' };
}

/**
 * @param {import('./writeWorkbook.js').Sheet} sheet
 * @returns {Promise<Uint8Array>}
 */
export default function serializeSheet({ columns, rows }) {
  /** @type {import('write-excel-file/node').Cell[]} */
  const headerCells = columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }));
  return writeExcelFile([headerCells, ...rows.map((row) => row.map(createCell))], {
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
