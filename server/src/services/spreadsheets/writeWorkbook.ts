import { Piscina } from 'piscina';

export type CellValue = string | number | Date | null;

export interface Sheet {
  columns: { header: string; width: number }[];
  rows: CellValue[][];
}

/**
 * A single thread that exits when idle bounds the memory of concurrent exports. The resource limits
 * make V8 collect garbage early instead of growing the heap.
 */
const workerPool = new Piscina<Sheet, Uint8Array>({
  filename: new URL('./workbookWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  resourceLimits: { maxOldGenerationSizeMb: 224, maxYoungGenerationSizeMb: 8 },
});

/** write-excel-file is synchronous and needs seconds for a large sheet, so it runs in a worker. */
export async function writeWorkbook(sheet: Sheet): Promise<Buffer> {
  return Buffer.from(await workerPool.run(sheet));
}
