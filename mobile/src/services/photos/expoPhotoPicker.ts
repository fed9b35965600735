import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoSource } from './PhotoPicker';

/** The size that the server stores; anything larger only costs mobile data. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;
const PICKER_DISMISSAL_MS = 700;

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
  for (const asset of assets ?? []) {
    uris.push(await convertToJpeg(asset));
    // `uri` is the picker's full-size copy in the app's cache.
    new File(asset.uri).delete();
  }
  return uris;
}

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult | 'permissionDenied'> {
  if (source === 'gallery') {
    // The system photo picker needs no permission.
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'permissionDenied';
  try {
    return await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // Up to Android 9, the launch also asks for the storage permission.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS')
      return 'permissionDenied';
    throw error;
  }
}

/**
 * iOS returns the result before it dismisses the picker, and reports no end of that animation. A
 * modal that closes meanwhile dismisses the picker instead of itself, and then blocks all touches.
 */
function waitForPickerDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const result = await launchPicker(source, maxCount);
    if (result === 'permissionDenied') return result;
    const [uris] = await Promise.all([convertAssets(result), waitForPickerDismissal()]);
    return uris.slice(0, maxCount);
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
  },
};
