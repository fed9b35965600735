import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export type CellValue = string | number | Date | null;

interface Sheet {
  columns: { header: string; width: number }[];
  rows: CellValue[][];
}

const LIBRARY_PATH = createRequire(import.meta.url).resolve('write-excel-file/node');

/**
 * The source is inline because a worker cannot load a TypeScript file. A string is always a text
 * cell, so it is never evaluated as a formula or rounded as a number.
 */
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { libraryPath, columns, rows } = workerData;
  const writeExcelFile = require(libraryPath);

  function createCell(value) {
    if (value === null) return null;
    if (typeof value === 'string') return { value, type: String, format: '@' };
    if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
    return { value, type: Date, format: 'dd.mm.yyyy hh:mm' };
  }

  const headerCells = columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }));
  const options = { columns: columns.map(({ width }) => ({ width })), stickyRowsCount: 1 };
  writeExcelFile([headerCells, ...rows.map((row) => row.map(createCell))], options)
    .toBuffer()
    .then((content) => parentPort.postMessage(content));`;

/** The limits make V8 collect garbage early instead of growing the heap. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 8 };

async function runWorker(sheet: Sheet): Promise<Buffer> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    resourceLimits: RESOURCE_LIMITS,
    workerData: { ...sheet, libraryPath: LIBRARY_PATH },
  });
  const [content] = (await once(worker, 'message')) as [Uint8Array];
  await worker.terminate();
  return Buffer.from(content);
}

let previousWrite: Promise<unknown> = Promise.resolve();

/**
 * The library is synchronous and needs seconds for a large sheet, so it runs in a worker thread.
 * One worker runs at a time, which bounds the memory of concurrent exports.
 */
export function writeWorkbook(sheet: Sheet): Promise<Buffer> {
  const write = previousWrite.then(() => runWorker(sheet));
  previousWrite = Promise.allSettled([write]);
  return write;
}
