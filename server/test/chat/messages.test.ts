import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { createChatMessage, emitChatMessage, sendChatMessage } from '../support/factories/chat.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody, sendInParallel } from '../support/requests.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let installer;
let admin;

beforeEach(async () => {
  [installer, admin] = await Promise.all([createInstaller(), createAdmin()]);
});

async function listTexts(query) {
  const { items } = await getBody(installer, '/chat/messages', query);
  return items.map((message) => message.text);
}

it("delivers an installer's message to an administrator", async () => {
  const delivery = waitForEvent(await connectSocket(admin), 'chat:message');

  await createChatMessage(installer, installer, { text: 'Savolim bor' });

  expect(await delivery).toMatchObject({ threadId: installer.id, text: 'Savolim bor' });
});

it('delivers a reply to the installer', async () => {
  const delivery = waitForEvent(await connectSocket(installer), 'chat:message');

  await createChatMessage(admin, installer, { text: 'Eshitaman' });

  expect(await delivery).toMatchObject({ authorRole: 'admin', text: 'Eshitaman' });
});

it('notifies the installer of a reply', async () => {
  const notification = waitForEvent(await connectSocket(installer), 'notification:created');

  await createChatMessage(admin, installer);

  expect(await notification).toMatchObject({ type: 'chat_reply' });
});

it('audits a reply', async () => {
  const message = await createChatMessage(admin, installer);

  expect(await AuditEntry.findAll({ where: { action: 'chat.reply' } })).toMatchObject([
    { actorId: admin.id, installerId: installer.id, targetId: message.id },
  ]);
});

it('sends the missed messages on connection', async () => {
  await createChatMessage(admin, installer, { text: 'Eshitaman' });

  const history = await waitForEvent(await connectSocket(installer), 'chat:history');

  expect(history).toMatchObject({ items: [{ text: 'Eshitaman' }], unreadCount: 1 });
});

it.each(['pending', 'rejected', 'blocked'])('lets a %s account write', async (accountState) => {
  const author = await createInstaller({ accountState });

  expect(await sendChatMessage(author, author)).toHaveProperty('message.text', 'Salom');
});

it('stores parallel retries of one clientId once', async () => {
  const clientId = randomUUID();

  await sendInParallel(5, () => createChatMessage(installer, installer, { clientId }));

  expect(await listTexts()).toEqual(['Salom']);
});

it('refuses a clientId that was used with another text', async () => {
  const { clientId } = await createChatMessage(installer, installer);

  const result = await sendChatMessage(installer, installer, { clientId, text: 'Boshqa' });

  expect(result.error.code).toBe('client_id_conflict');
});

it('stores a burst of messages in the order of sending', async () => {
  const socket = await connectSocket(installer);

  await sendInParallel(6, (index) => emitChatMessage(socket, installer.id, { text: `${index}` }));

  expect(await listTexts()).toEqual(['5', '4', '3', '2', '1', '0']);
});

it('keeps the order when the clock moves back', async () => {
  await createChatMessage(installer, installer, { text: 'Birinchi' });
  server.context.clock.advanceSeconds(-30);

  await createChatMessage(admin, installer, { text: 'Ikkinchi' });

  expect(await listTexts()).toEqual(['Ikkinchi', 'Birinchi']);
});

it('continues the history at the cursor', async () => {
  for (const text of ['1', '2', '3']) await createChatMessage(installer, installer, { text });

  const { nextCursor } = await getBody(installer, '/chat/messages', { limit: 2 });

  expect(await listTexts({ cursor: nextCursor })).toEqual(['1']);
});

it('stores a message that requests no acknowledgement', async () => {
  const socket = await connectSocket(installer);

  socket.emit('chat:send', { clientId: randomUUID(), threadId: installer.id, text: 'Salom' });

  expect(await waitForEvent(socket, 'chat:message')).toMatchObject({ text: 'Salom' });
});

it.each([
  ['markup', "<script>alert('$threadId')</script>"],
  ['4,000 Cyrillic characters', 'ў'.repeat(4000)],
])('returns %s unchanged', async (_description, text) => {
  await createChatMessage(installer, installer, { text });

  expect(await listTexts()).toEqual([text]);
});

it.each([
  ['blank text', { text: ' \n' }, 'text'],
  ['4,001 characters', { text: 'a'.repeat(4001) }, 'text'],
  ['a NUL character', { text: 'a\0' }, 'text'],
  ['a missing clientId', { clientId: undefined }, 'clientId'],
  ['an image outside the file route', { imageUrl: '/photo.jpg' }, 'imageUrl'],
])('refuses %s', async (_description, overrides, expectedField) => {
  const { error } = await sendChatMessage(installer, installer, overrides);

  expect([error.code, ...Object.keys(error.fields)]).toEqual(['validation_failed', expectedField]);
});

it('refuses a payload that is not an object', async () => {
  const socket = await connectSocket(installer);

  const { error } = await socket.emitWithAck('chat:send', null);

  expect(error.code).toBe('validation_failed');
});

it('refuses a message above the rate limit', async () => {
  server.context.config.rateLimits.chatMessagesPerUser.maxCount = 1;
  await createChatMessage(installer, installer);

  const { error } = await sendChatMessage(installer, installer);

  expect(error.code).toBe('rate_limited');
});
