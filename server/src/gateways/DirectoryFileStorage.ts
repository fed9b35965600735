import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './FileStorage.js';

export class DirectoryFileStorage implements FileStorage {
  constructor(private readonly uploadDirectory: string) {}

  async writeFile(key: string, content: Buffer): Promise<void> {
    const filePath = this.resolvePath(key);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  }

  readFile(key: string): Promise<Buffer> {
    return readFile(this.resolvePath(key));
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.resolvePath(key), { force: true });
  }

  /** Keys start with a UUID, so its first two characters spread files over 256 subdirectories. */
  private resolvePath(key: string): string {
    return path.join(this.uploadDirectory, key.slice(0, 2), key);
  }
}
