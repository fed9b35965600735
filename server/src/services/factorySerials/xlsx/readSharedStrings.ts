import type { WorkbookPart } from './listWorkbookParts.js';
import { joinTextRuns, type CellTables } from './readCellText.js';
import { streamXmlElements } from './streamXmlElements.js';
import { assertWorkbookLimit } from './workbookLimits.js';

/** Keeps the text outside the heap, because V8 lets garbage grow to a multiple of the live heap. */
export async function readSharedStrings(part: WorkbookPart): Promise<CellTables['sharedStrings']> {
  assertWorkbookLimit('sharedStringBytes', part.byteCount);
  const buffer = Buffer.alloc(part.byteCount);
  const offsets = [0];
  let byteCount = 0;
  for await (const item of streamXmlElements(part, ['sst', 'si'])) {
    assertWorkbookLimit('sharedStringCount', offsets.length);
    byteCount += buffer.write(joinTextRuns(item), byteCount);
    offsets.push(byteCount);
  }
  return {
    get(index) {
      const [start, end] = [offsets[index], offsets[index + 1]];
      if (start === undefined || end === undefined) return undefined;
      return buffer.toString('utf8', start, end);
    },
  };
}
