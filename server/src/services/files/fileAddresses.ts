import { API_BASE_PATH } from '../../config/appConfig.js';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const FILE_URL_PREFIX = `${API_BASE_PATH}/files/`;

/** The URL is relative to the server's origin. */
export function getFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

export function getStorageKey(fileId: string, size: PhotoSize): string {
  return `${fileId}-${size}.jpg`;
}

/** The inverse of `getStorageKey`. Null for a key that it did not create. */
export function findFileId(storageKey: string): string | null {
  return /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})-\w+\.jpg$/.exec(storageKey)?.[1] ?? null;
}
