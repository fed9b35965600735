import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { splitIntoChunks } from '../splitIntoChunks.js';

/** One file of the ZIP archive that a workbook is. */
export interface WorkbookPart {
  path: string;
  /** Uncompressed. The stream fails as soon as it exceeds this declared size. */
  byteCount: number;
  streamText(): AsyncGenerator<string>;
}

async function* streamEntryText(archive: ZipFile, entry: Entry): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const data of await archive.openReadStreamPromise(entry)) {
    // An uncompressed entry arrives as a single buffer.
    for await (const chunk of splitIntoChunks(data)) yield decoder.decode(chunk, { stream: true });
  }
}

export async function listWorkbookParts(content: Buffer): Promise<WorkbookPart[]> {
  const archive = await fromBufferPromise(content);
  const parts: WorkbookPart[] = [];
  for await (const entry of archive.eachEntry()) {
    parts.push({
      path: `/${entry.fileName}`,
      byteCount: entry.uncompressedSize,
      streamText: () => streamEntryText(archive, entry),
    });
  }
  return parts;
}
