import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './FileStorage.js';

/** Excludes entries that the volume itself adds, such as lost+found. */
const SUBDIRECTORY_PATTERN = /^[\da-f]{2}$/;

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

  async *listKeyBatches(): AsyncIterable<string[]> {
    await mkdir(this.uploadDirectory, { recursive: true });
    for (const entryName of await readdir(this.uploadDirectory)) {
      if (SUBDIRECTORY_PATTERN.test(entryName))
        yield readdir(path.join(this.uploadDirectory, entryName));
    }
  }

  async getModificationTime(key: string): Promise<Date> {
    return (await stat(this.resolvePath(key))).mtime;
  }

  /** Keys start with a UUID, so its first two characters spread files over 256 subdirectories. */
  private resolvePath(key: string): string {
    return path.join(this.uploadDirectory, key.slice(0, 2), key);
  }
}
