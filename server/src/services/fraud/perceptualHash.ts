import sharp from 'sharp';

const GRID_SIZE = 8;
const DETAIL_GRID_SIZE = 16;
/** Recompression shifts a flat area by one grey level, which must not flip its bits. */
const NOISE_GREY_LEVELS = 1;

export const MAX_SIMILAR_HAMMING_DISTANCE = 7;
export const MAX_DETAIL_HAMMING_DISTANCE = 40;
export const SEGMENT_BIT_COUNT = 16;
export const SEGMENT_OFFSETS = [0, 16, 32, 48];

/** Difference hashes (dHash) as binary digits. */
export interface PerceptualHashes {
  /** 64 bits. */
  hash: string;
  /** 256 bits. Among all installers' photos of one subject, 64 bits also match by chance. */
  detailHash: string;
}

async function calculateDifferenceHash(image: Buffer, gridSize: number): Promise<string> {
  const pixels = await sharp(image)
    .greyscale()
    .resize(gridSize + 1, gridSize, { fit: 'fill', fastShrinkOnLoad: false })
    .raw()
    .toBuffer();
  return Array.from({ length: gridSize ** 2 }, (_, bitIndex) => {
    const pixelIndex = bitIndex + Math.floor(bitIndex / gridSize);
    const difference = pixels.readUInt8(pixelIndex) - pixels.readUInt8(pixelIndex + 1);
    return difference > NOISE_GREY_LEVELS ? '1' : '0';
  }).join('');
}

export async function calculatePerceptualHashes(image: Buffer): Promise<PerceptualHashes> {
  return {
    hash: await calculateDifferenceHash(image, GRID_SIZE),
    detailHash: await calculateDifferenceHash(image, DETAIL_GRID_SIZE),
  };
}

/**
 * Returns the segment of `hash` at `offset` and each value one bit away from it. Hashes that differ
 * in at most 7 bits differ in at most 1 bit in one of their 4 segments, so an index lookup of these
 * values finds every similar hash.
 */
export function listSegmentNeighbors(hash: string, offset: number): string[] {
  const bits = [...hash.slice(offset, offset + SEGMENT_BIT_COUNT)];
  const neighbors = bits.map((bit, index) => bits.with(index, bit === '1' ? '0' : '1'));
  return [bits, ...neighbors].map((segment) => segment.join(''));
}
