import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { serializeMultipartBody } from './multipart';

/** Like expo-file-system's `File`, whose `uri` is a getter that an object spread does not copy. */
class DeviceFile {
  get uri() {
    return 'file:///documents/photo.jpg';
  }
}

beforeAll(() => {
  globalThis.FormData = ReactNativeFormData;
});

it("gives React Native's FormData a file part with its URI and type", () => {
  const formData = serializeMultipartBody({ photos: [new DeviceFile()] });

  expect(formData.getParts()).toMatchObject([
    {
      fieldName: 'photos',
      uri: 'file:///documents/photo.jpg',
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});

it('omits an undefined field but keeps a zero', () => {
  const formData = serializeMultipartBody({ lat: 0, lng: undefined });

  expect(formData.getParts()).toMatchObject([{ fieldName: 'lat', string: '0' }]);
});
