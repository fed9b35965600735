import { randomUUID } from 'node:crypto';
import { ApiError } from '../../errors/ApiError.js';
import { StoredFile, type FilePurpose } from '../../models/StoredFile.js';
import { consumeRateLimit } from '../security/rateLimiter.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getStorageKey, PHOTO_SIZES } from './fileAddresses.js';
import { processPhoto, type ProcessedPhoto } from './processPhoto.js';

export interface StoredPhoto extends ProcessedPhoto {
  id: string;
}

export async function deletePhotoContent(context: ServiceContext, fileId: string): Promise<void> {
  for (const size of PHOTO_SIZES) await context.fileStorage.deleteFile(getStorageKey(fileId, size));
}

async function writePhotoContent(
  context: ServiceContext,
  photo: ProcessedPhoto,
): Promise<StoredPhoto> {
  const id = randomUUID();
  await Promise.all(
    PHOTO_SIZES.map((size) => context.fileStorage.writeFile(getStorageKey(id, size), photo[size])),
  );
  return { ...photo, id };
}

async function deleteUnregisteredPhotos(
  context: ServiceContext,
  photos: StoredPhoto[],
): Promise<void> {
  const files = await StoredFile.findAll({
    where: { id: photos.map((photo) => photo.id) },
    raw: true,
  });
  for (const { id } of photos) {
    if (!files.some((file) => file.id === id)) await deletePhotoContent(context, id);
  }
}

/**
 * Processes and stores the uploads, then runs `callback`, whose transaction calls `registerPhotos`.
 * Content is written first, so that a committed row never lacks its file.
 */
export async function runWithStoredPhotos<Result>(
  context: ServiceContext,
  upload: { uploaderId: string; contents: Buffer[] },
  callback: (photos: StoredPhoto[]) => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(context, 'photosPerUser', upload.uploaderId, upload.contents.length);
  const processedPhotos = await Promise.all(upload.contents.map(processPhoto));
  const photos = await Promise.all(
    processedPhotos.map((photo) => writePhotoContent(context, photo)),
  );
  try {
    const result = await callback(photos);
    await deleteUnregisteredPhotos(context, photos);
    return result;
  } catch (error) {
    // After any other error the outcome of COMMIT is unknown; the cleanup job decides later.
    if (error instanceof ApiError) await deleteUnregisteredPhotos(context, photos);
    throw error;
  }
}

/** Inserts the `files` rows and returns their ids in the order of `photos`. */
export async function registerPhotos(
  context: ServiceContext,
  photos: StoredPhoto[],
  attributes: { purpose: FilePurpose; ownerId: string },
): Promise<[string, ...string[]]> {
  const createdAt = context.clock.getTime();
  const [firstId, ...otherIds] = photos.map((photo) => photo.id);
  if (!firstId) throw new Error('photos must not be empty');
  await StoredFile.bulkCreate(photos.map(({ id }) => ({ id, ...attributes, createdAt })));
  return [firstId, ...otherIds];
}
