import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage } from './PhotoStorage';

// The system may purge the cache directory when storage runs low, but not the document directory.
const photoDirectory = new Directory(Paths.document, 'unsent-photos');

function getFile(photoName: string): File {
  return new File(photoDirectory, photoName);
}

export const documentPhotoStorage: PhotoStorage = {
  async savePhoto(temporaryUri) {
    const photoName = `${randomUUID()}.jpg`;
    photoDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(getFile(photoName));
    return photoName;
  },
  getUri: (photoName) => getFile(photoName).uri,
  getUploadFile: getFile,
  hasPhoto: (photoName) => getFile(photoName).exists,
  deletePhoto(photoName) {
    const file = getFile(photoName);
    if (file.exists) file.delete();
  },
};
