import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const resizeImage = jest.fn();

beforeEach(() => {
  resizeImage.mockClear();
  const image = {
    saveAsync: async ({ format }) => ({ uri: `file:///cache/result.${format}` }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue({
    resize: resizeImage,
    renderAsync: async () => image,
    release: jest.fn(),
  });
});

function pickFromGallery(asset) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: !asset,
    assets: asset ? [asset] : null,
  });
  return expoPhotoPicker.pickPhotos('gallery', 3);
}

it('converts a small HEIC photo to JPEG', async () => {
  expect(
    await pickFromGallery({ uri: 'file:///cache/photo.heic', width: 800, height: 600 }),
  ).toEqual(['file:///cache/result.jpeg']);
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits the longer side of a %i × %i photo', async (width, height, expectedCalls) => {
  await pickFromGallery({ uri: 'file:///cache/photo.jpg', width, height });

  expect(resizeImage.mock.calls).toEqual(expectedCalls);
});

it('returns no photo when the user cancels', async () => {
  expect(await pickFromGallery(null)).toEqual([]);
});

it('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.pickPhotos('camera', 1)).toBe('permissionDenied');
});

it.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/photo.jpg', width: 800, height: 600 }] }, 1],
  [{ code: 'E_FAILED', message: 'No result' }, 0],
  [null, 0],
])('recovers from the pending result %j', async (pendingResult, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await expoPhotoPicker.recoverPendingPhotos()).toHaveLength(expectedCount);
});
