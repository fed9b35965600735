import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { connectSocket } from '../sockets.js';
import { SAMPLE_PHOTO } from './photos.js';

/** Emits `chat:send` and returns the acknowledgement. */
export function emitChatMessage(socket, threadId, overrides = {}) {
  const input = { clientId: randomUUID(), threadId, text: 'Salom', ...overrides };
  return socket.emitWithAck('chat:send', input);
}

/** Sends to the installer's thread on a new connection, and returns the acknowledgement. */
export async function sendChatMessage(author, installer, overrides) {
  return emitChatMessage(await connectSocket(author), installer.id, overrides);
}

export async function createChatMessage(author, installer, overrides) {
  const { message, error } = await sendChatMessage(author, installer, overrides);
  expect(error).toBeUndefined();
  return message;
}

/** Returns the URL of the image. */
export async function uploadChatImage(uploader, path = '/chat/images') {
  const response = await uploader.api
    .post(path)
    .attach('file', SAMPLE_PHOTO, 'photo.jpg')
    .expect(201);
  return response.body.url;
}
