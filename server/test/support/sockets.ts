import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { API_BASE_PATH } from '../../src/config/appConfig.js';
import { server } from './testServer.js';

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Connects with the user's session, and rejects if the server refuses the handshake. */
export function connectSocket(user, origin = server.origin) {
  const socket = io(origin, {
    path: `${API_BASE_PATH}/socket.io`,
    addTrailingSlash: false,
    transports: ['websocket'],
    auth: { token: user.token },
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(socket)).once('connect_error', reject),
  );
}
