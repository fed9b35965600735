import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { expoPhotoPicker } from './expoPhotoPicker';

jest.useFakeTimers();
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const resizeImage = jest.fn();
const deleteFile = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  File.mockImplementation((uri) => ({ delete: () => deleteFile(uri) }));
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

async function pickFromGallery(asset) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: !asset,
    assets: asset ? [asset] : null,
  });
  const result = expoPhotoPicker.pickPhotos('gallery', 3);
  await jest.runAllTimersAsync();
  return result;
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

it("deletes the picker's full-size copy", async () => {
  await pickFromGallery({ uri: 'file:///cache/photo.jpg', width: 800, height: 600 });

  expect(deleteFile.mock.calls).toEqual([['file:///cache/photo.jpg']]);
});

it('does not resolve while iOS is still dismissing the picker', async () => {
  const handleResult = jest.fn();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [] });

  void expoPhotoPicker.pickPhotos('gallery', 1).then(handleResult);
  await jest.advanceTimersByTimeAsync(500);

  expect(handleResult).not.toHaveBeenCalled();
});

it("reports Android 9's denied storage permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await expoPhotoPicker.pickPhotos('camera', 1)).toBe('permissionDenied');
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
