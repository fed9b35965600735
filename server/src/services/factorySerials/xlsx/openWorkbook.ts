import path from 'node:path';
import {
  decodeXmlText,
  getAttribute,
  listElements,
  streamElements,
  type XmlElement,
} from './xmlElements.js';
import { listZipEntries, type ZipEntry } from './zipEntries.js';

/** For the parts that stay in memory, of which the shared strings are the largest. */
const MAX_PART_BYTES = 64 * 1024 * 1024;

export interface Workbook {
  sheets: { name: string; entry: ZipEntry }[];
  sharedStrings: string[];
  /** By style index: the number of digits that a format such as `0000000000` pads to, or 0. */
  paddedLengths: number[];
}

async function readPart<Value>(
  entry: ZipEntry | undefined,
  localName: string,
  parseElement: (element: XmlElement) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  if (!entry) return values;
  for await (const element of streamElements(entry, localName, MAX_PART_BYTES)) {
    values.push(parseElement(element));
  }
  return values;
}

/** Joins the differently formatted runs of a string. */
export function joinTextRuns({ content }: XmlElement): string {
  return decodeXmlText(
    listElements(content, 't')
      .map((run) => run.content)
      .join(''),
  );
}

async function readPaddedLengths(styles: ZipEntry | undefined): Promise<number[]> {
  const formatById = new Map(
    await readPart(
      styles,
      'numFmt',
      (format) => [getAttribute(format, 'numFmtId'), getAttribute(format, 'formatCode')] as const,
    ),
  );
  const [cellStyles = []] = await readPart(styles, 'cellXfs', ({ content }) =>
    listElements(content, 'xf'),
  );
  return cellStyles.map((style) => {
    const format = formatById.get(getAttribute(style, 'numFmtId')) ?? '';
    return /^0+$/.test(format) ? format.length : 0;
  });
}

/** Reads everything but the sheets' rows. */
export async function openWorkbook(content: Buffer): Promise<Workbook> {
  const entryByPath = new Map(listZipEntries(content).map((entry) => [`/${entry.name}`, entry]));
  const parts = await readPart(
    entryByPath.get('/xl/_rels/workbook.xml.rels'),
    'Relationship',
    (relationship) => ({
      id: getAttribute(relationship, 'Id'),
      type: path.posix.basename(getAttribute(relationship, 'Type') ?? ''),
      entry: entryByPath.get(path.posix.resolve('/xl', getAttribute(relationship, 'Target') ?? '')),
    }),
  );
  const sheets = await readPart(entryByPath.get('/xl/workbook.xml'), 'sheet', (sheet) => {
    const name = getAttribute(sheet, 'name') ?? '';
    const entry = parts.find(({ id }) => id === getAttribute(sheet, 'id'))?.entry;
    if (!entry) throw new Error(`Archive has no entry for sheet ${name}`);
    return { name, entry };
  });
  if (sheets.length === 0) throw new Error('Archive has no xl/workbook.xml that lists a sheet');

  const entryByType = new Map(parts.map(({ type, entry }) => [type, entry]));
  return {
    sheets,
    sharedStrings: await readPart(entryByType.get('sharedStrings'), 'si', joinTextRuns),
    paddedLengths: await readPaddedLengths(entryByType.get('styles')),
  };
}
