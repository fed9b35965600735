import { setImmediate } from 'node:timers/promises';

const CHUNK_BYTES = 16 * 1024;

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
export async function* splitIntoChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
