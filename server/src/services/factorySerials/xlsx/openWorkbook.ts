import path from 'node:path';
import { listWorkbookParts, type WorkbookPart } from './listWorkbookParts.js';
import type { CellTables } from './readCellText.js';
import { readSharedStrings } from './readSharedStrings.js';
import { streamXmlElements, type ElementSelector, type XmlElement } from './streamXmlElements.js';
import { assertWorkbookLimit } from './workbookLimits.js';

interface Sheet {
  name: string;
  part: WorkbookPart;
}

interface Relationship {
  id: string | undefined;
  type: string;
  part: WorkbookPart | undefined;
}

async function readMetadata<Value>(
  part: WorkbookPart | undefined,
  selector: ElementSelector,
  parseElement: (element: XmlElement) => Value,
): Promise<Value[]> {
  if (!part) return [];
  assertWorkbookLimit('metadataBytes', part.byteCount);
  const values: Value[] = [];
  for await (const element of streamXmlElements(part, selector)) values.push(parseElement(element));
  return values;
}

function readRelationships(partByPath: Map<string, WorkbookPart>): Promise<Relationship[]> {
  return readMetadata(
    partByPath.get('/xl/_rels/workbook.xml.rels'),
    ['Relationships', 'Relationship'],
    ({ attributes }) => ({
      id: attributes.Id,
      type: path.posix.basename(attributes.Type ?? ''),
      part: partByPath.get(path.posix.resolve('/xl', attributes.Target ?? '')),
    }),
  );
}

async function readSheetList(
  workbookPart: WorkbookPart | undefined,
  relationships: Relationship[],
): Promise<Sheet[]> {
  const partById = new Map(relationships.map(({ id, part }) => [id, part]));
  const sheets = await readMetadata(workbookPart, ['sheets', 'sheet'], ({ attributes }) => {
    const { name = '', id } = attributes;
    const part = partById.get(id);
    if (!part) throw new Error(`Archive has no entry for sheet ${name}`);
    return { name, part };
  });
  if (sheets.length === 0) throw new Error('Archive has no xl/workbook.xml that lists a sheet');

  const totalSheetBytes = sheets.reduce((total, { part }) => total + part.byteCount, 0);
  assertWorkbookLimit('sheetCount', sheets.length);
  assertWorkbookLimit('totalSheetBytes', totalSheetBytes);
  return sheets;
}

async function readPaddedLengths(stylesPart: WorkbookPart | undefined): Promise<number[]> {
  const lengthByFormatId = new Map(
    await readMetadata(stylesPart, ['numFmts', 'numFmt'], ({ attributes }) => {
      const { numFmtId, formatCode = '' } = attributes;
      return [numFmtId, /^0+$/.test(formatCode) ? formatCode.length : 0] as const;
    }),
  );
  return readMetadata(
    stylesPart,
    ['cellXfs', 'xf'],
    ({ attributes }) => lengthByFormatId.get(attributes.numFmtId) ?? 0,
  );
}

/** Reads everything but the sheets' rows. */
export async function openWorkbook(
  content: Buffer,
): Promise<{ sheets: Sheet[]; tables: CellTables }> {
  const partByPath = new Map((await listWorkbookParts(content)).map((part) => [part.path, part]));
  const relationships = await readRelationships(partByPath);
  const partByType = new Map(relationships.map(({ type, part }) => [type, part]));
  const stringsPart = partByType.get('sharedStrings');
  return {
    sheets: await readSheetList(partByPath.get('/xl/workbook.xml'), relationships),
    tables: {
      sharedStrings: stringsPart ? await readSharedStrings(stringsPart) : new Map(),
      paddedLengths: await readPaddedLengths(partByType.get('styles')),
    },
  };
}
