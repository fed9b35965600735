import { beforeEach, expect, it } from 'vitest';
import { Session } from '../../src/models/Session.js';
import { addSeconds } from '../../src/time/Clock.js';
import {
  createChatMessage,
  emitChatMessage,
  sendChatMessage,
  uploadChatImage,
} from '../support/factories/chat.js';
import { downloadFile } from '../support/factories/photos.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let installer;
let otherInstaller;

beforeEach(async () => {
  [installer, otherInstaller] = await Promise.all([createInstaller(), createInstaller()]);
});

it("refuses a message to another installer's thread", async () => {
  const { error } = await sendChatMessage(installer, otherInstaller);

  expect(error.code).toBe('not_found');
});

it("omits another installer's messages from the history", async () => {
  await createChatMessage(otherInstaller, otherInstaller);

  const { items } = await getBody(installer, '/chat/messages', { threadId: otherInstaller.id });

  expect(items).toEqual([]);
});

it("refuses the console's history route to an installer", async () => {
  const response = await installer.api.get(`/admin/chat/threads/${otherInstaller.id}/messages`);

  expect(describeError(response)).toBe('403 forbidden');
});

it("does not deliver another installer's message", async () => {
  const firstDelivery = waitForEvent(await connectSocket(installer), 'chat:message');

  await createChatMessage(otherInstaller, otherInstaller);
  await createChatMessage(installer, installer);

  expect(await firstDelivery).toMatchObject({ threadId: installer.id });
});

it('accepts an image without text', async () => {
  const imageUrl = await uploadChatImage(installer);

  const message = await createChatMessage(installer, installer, { text: '', imageUrl });

  expect(message.imageUrl).toBe(imageUrl);
});

it("refuses to attach another installer's image", async () => {
  const imageUrl = await uploadChatImage(otherInstaller);

  const { error } = await sendChatMessage(installer, installer, { imageUrl });

  expect(error.code).toBe('not_found');
});

it("refuses to download another installer's image", async () => {
  const imageUrl = await uploadChatImage(otherInstaller);

  expect(describeError(await downloadFile(installer, imageUrl))).toBe('404 not_found');
});

it("lets the thread's installer download an administrator's image", async () => {
  const path = `/admin/chat/threads/${installer.id}/images`;
  const imageUrl = await uploadChatImage(await createAdmin(), path);

  const response = await downloadFile(installer, imageUrl);

  expect(response.status).toBe(200);
});

it('refuses a connection with an unknown token', async () => {
  await expect(connectSocket({ token: 'unknown' })).rejects.toThrow('unauthenticated');
});

it("disconnects a session's socket at sign-out", async () => {
  const disconnection = waitForEvent(await connectSocket(installer), 'disconnect');

  await installer.api.post('/auth/logout').expect(204);

  expect(await disconnection).toBe('io server disconnect');
});

it('disconnects an idle socket when its session expires', async () => {
  const admin = await createAdmin();
  const expiresAt = addSeconds(server.context.clock.getTime(), 2);
  await Session.update({ expiresAt }, { where: { authId: admin.authId } });

  const socket = await connectSocket(admin);

  expect(await waitForEvent(socket, 'disconnect')).toBe('io server disconnect');
});

it('refuses a message from an open socket whose session has expired', async () => {
  const socket = await connectSocket(await createAdmin());
  await emitChatMessage(socket, installer.id);
  server.context.clock.advanceSeconds(12 * 60 * 60);

  const { error } = await emitChatMessage(socket, installer.id);

  expect(error.code).toBe('unauthenticated');
});
