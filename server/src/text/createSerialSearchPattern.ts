import { normalizeSerial } from './serial.js';

const TRIGRAM_LENGTH = 3;

/**
 * Returns a LIKE pattern that a trigram index can serve, or null if no serial can match `search`.
 * The index finds a term shorter than a trigram only at the start of a serial.
 */
export function createSerialSearchPattern(search: string): string | null {
  const term = normalizeSerial(search);
  if (!/^[A-Z0-9]+$/.test(term)) return null;
  return term.length < TRIGRAM_LENGTH ? `${term}%` : `%${term}%`;
}
