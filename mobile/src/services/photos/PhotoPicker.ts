export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Returns the temporary URIs of resized JPEGs; none if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'permissionDenied'>;
  /** Returns the result of a pick during which Android destroyed the app. */
  recoverPendingPhotos(): Promise<string[]>;
}
