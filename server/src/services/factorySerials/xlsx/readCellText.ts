import { findChild, type XmlElement } from './streamXmlElements.js';

/** A spreadsheet keeps 15 significant digits of a number. */
const MIN_ROUNDED_NUMBER = 1e15;

/** The workbook's tables that cells refer to by index. */
export interface CellTables {
  sharedStrings: { get(index: number): string | undefined };
  /** By style index: the number of digits that a format such as `0000000000` pads to, or 0. */
  paddedLengths: number[];
}

/** XLSX writes a control character as `_x000D_`. */
function unescapeText(text: string): string {
  return text.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** Joins the differently formatted runs of a shared or inline string. */
export function joinTextRuns(richText: XmlElement): string {
  const runs = [richText, ...richText.children.filter(({ name }) => name === 'r')];
  return unescapeText(runs.map((run) => findChild(run, 't')?.text ?? '').join(''));
}

/** A rounded number becomes scientific notation, as it does in a saved CSV file. */
function formatNumber(value: number, paddedLength = 0): string {
  if (Math.abs(value) >= MIN_ROUNDED_NUMBER) return value.toExponential();
  return String(value).padStart(paddedLength, '0');
}

export function readCellText(cell: XmlElement, tables: CellTables): string {
  const inlineString = findChild(cell, 'is');
  if (inlineString) return joinTextRuns(inlineString);
  const value = findChild(cell, 'v')?.text;
  if (!value) return '';

  const { t: type = 'n', s: styleIndex = '0' } = cell.attributes;
  if (type === 'n') return formatNumber(Number(value), tables.paddedLengths[Number(styleIndex)]);
  if (type !== 's') return unescapeText(value);

  const text = tables.sharedStrings.get(Number(value));
  if (text === undefined) throw new Error(`Shared string ${value} does not exist`);
  return text;
}
