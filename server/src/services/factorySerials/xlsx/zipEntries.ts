import { Readable } from 'node:stream';
import { createInflateRaw } from 'node:zlib';

/** Record sizes and field offsets from sections 4.3.7, 4.3.12 and 4.3.16 of the ZIP specification. */
const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  size: 46,
  method: 10,
  compressedSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD = { signature: 'PK\x05\x06', entryCount: 10, directoryOffset: 16 };
const STORED_METHOD = 0;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  data: Buffer;
}

function getEntryData(archive: Buffer, directoryHeader: Buffer): Buffer {
  const header = archive.subarray(directoryHeader.readUInt32LE(DIRECTORY_HEADER.localHeaderOffset));
  const start =
    LOCAL_HEADER.size +
    header.readUInt16LE(LOCAL_HEADER.nameLength) +
    header.readUInt16LE(LOCAL_HEADER.extraLength);
  const size = directoryHeader.readUInt32LE(DIRECTORY_HEADER.compressedSize);
  return header.subarray(start, start + size);
}

/** Reads the central directory without inflating any entry. Throws if `archive` is truncated. */
export function listZipEntries(archive: Buffer): ZipEntry[] {
  const endOffset = archive.lastIndexOf(END_RECORD.signature);
  if (endOffset < 0) throw new Error('ZIP archive has no central directory');
  const entryCount = archive.readUInt16LE(endOffset + END_RECORD.entryCount);
  let header = archive.subarray(archive.readUInt32LE(endOffset + END_RECORD.directoryOffset));

  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    const nameEnd = DIRECTORY_HEADER.size + header.readUInt16LE(DIRECTORY_HEADER.nameLength);
    entries.push({
      name: header.toString('utf8', DIRECTORY_HEADER.size, nameEnd),
      isCompressed: header.readUInt16LE(DIRECTORY_HEADER.method) !== STORED_METHOD,
      data: getEntryData(archive, header),
    });
    header = header.subarray(
      nameEnd +
        header.readUInt16LE(DIRECTORY_HEADER.extraLength) +
        header.readUInt16LE(DIRECTORY_HEADER.commentLength),
    );
  }
  return entries;
}

export function streamZipEntry({ isCompressed, data }: ZipEntry): AsyncIterable<Buffer> {
  return isCompressed ? createInflateRaw({ chunkSize: 64 * 1024 }).end(data) : Readable.from(data);
}
