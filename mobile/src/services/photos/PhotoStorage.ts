/** Keeps unsent photos under relative names: an iOS update changes the app's directory path. */
export interface PhotoStorage {
  /** Moves a temporary file to durable storage and returns its name. Rejects if the disk is full. */
  savePhoto(temporaryUri: string): Promise<string>;
  getUri(photoName: string): string;
  /** The value for a multipart request field. */
  getUploadFile(photoName: string): Blob;
  hasPhoto(photoName: string): boolean;
  deletePhoto(photoName: string): void;
}
