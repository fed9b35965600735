import type { PhotoStorage } from '../../src/services/photos/PhotoStorage';

function getDataUri(photoName: string): string {
  return localStorage.getItem(photoName) ?? '';
}

/** Keeps data URIs in localStorage, so queued photos survive a reload. */
export const browserPhotoStorage: PhotoStorage = {
  async savePhoto(dataUri) {
    const photoName = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(photoName, dataUri);
    return photoName;
  },
  getUri: getDataUri,
  getUploadFile(photoName) {
    const bytes = atob(getDataUri(photoName).replace(/^data:.*,/, ''));
    return new Blob([Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))], { type: 'image/jpeg' });
  },
  hasPhoto: (photoName) => getDataUri(photoName) !== '',
  deletePhoto: (photoName) => localStorage.removeItem(photoName),
};
