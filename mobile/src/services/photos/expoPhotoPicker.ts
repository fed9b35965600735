import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from './PhotoPicker';

/** The size that the server stores; anything larger only costs mobile data. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** Always re-encodes, because iOS can return HEIC, which the server cannot decode. */
async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const manipulator = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    manipulator.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await manipulator.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    manipulator.release();
  }
}

/** Converts one photo at a time: three decoded originals can exhaust a cheap phone's memory. */
async function convertAssets({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets ?? []) uris.push(await convertToJpeg(asset));
  return uris;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'gallery') {
      // The system photo picker needs no permission.
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return (await convertAssets(result)).slice(0, maxCount);
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'permissionDenied';
    return convertAssets(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
  },
};
