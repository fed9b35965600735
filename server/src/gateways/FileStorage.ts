export interface FileStorage {
  /** Resolves once the content is durable. */
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  /** Succeeds if the file does not exist. */
  deleteFile(key: string): Promise<void>;
  /** Yields every key, in batches that fit in memory. */
  listKeyBatches(): AsyncIterable<string[]>;
  getModificationTime(key: string): Promise<Date>;
}
