import path from 'node:path';
import { getDatabaseName } from './databaseManagement.js';

export function getUploadDirectory(databaseUrl: string): string {
  return path.join(import.meta.dirname, '../.data', getDatabaseName(databaseUrl));
}
