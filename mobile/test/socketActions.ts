import { waitFor } from '@testing-library/react-native';
import { api } from './testApp';

export function waitForSocket() {
  return waitFor(() => expect(api.socketServer.sockets.sockets.size).toBe(1));
}

export async function emitServerEvent(...event) {
  await waitForSocket();
  api.socketServer.emit(...event);
}
