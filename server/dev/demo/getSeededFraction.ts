import { createHash } from 'node:crypto';

/** A number in [0, 1) that depends only on `seed`, so that every load creates the same data. */
export function getSeededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}
