import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { expoScanner } from './expoScanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));

it.each([
  ["Android's raw value", { data: '10B721PR80', raw: '10B7\u001D21PR80' }, '10B7\u001D21PR80'],
  ["iOS's only value", { data: 'PR80A2604417' }, 'PR80A2604417'],
])('reports %s', (_description, event, expectedData) => {
  const onBarcode = jest.fn();
  render(<expoScanner.CameraPreview onBarcode={onBarcode} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'code128', ...event });

  expect(onBarcode).toHaveBeenCalledWith({ type: 'code128', data: expectedData });
});

it.each([
  ['granted', { granted: true, status: 'granted', canAskAgain: true }],
  ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
  ['denied', { granted: false, status: 'denied', canAskAgain: true }],
  ['blocked', { granted: false, status: 'denied', canAskAgain: false }],
])('reports a %s permission', async (expectedState, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await expoScanner.getPermission()).toBe(expectedState);
});
