import sharp from 'sharp';
import { MAX_PHOTO_PIXELS } from '../../config/limits.js';
import { ApiError } from '../../errors/ApiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_SIZE_PIXELS = 1600;
const THUMBNAIL_SIZE_PIXELS = 320;
const JPEG_QUALITY = 80;

export interface ProcessedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** sharp writes no metadata unless asked to, which removes the EXIF GPS tag. */
function encodeJpeg(content: Buffer, maxSidePixels: number): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode with warnings; only errors refuse a photo.
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function rethrowDecodingError(error: unknown): never {
  throw new ApiError('invalid_photo', `Photo is not a valid JPEG, PNG or WebP: ${String(error)}`);
}

export async function processPhoto(content: Buffer): Promise<ProcessedPhoto> {
  if (content.length === 0) throw new ApiError('invalid_photo', 'Photo has 0 bytes');
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rethrowDecodingError);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('invalid_photo', `Photo format ${format} is not JPEG, PNG or WebP`);
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `Photo of ${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`,
    );
  }

  const full = await encodeJpeg(content, FULL_SIZE_PIXELS).catch(rethrowDecodingError);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE_PIXELS) };
}
