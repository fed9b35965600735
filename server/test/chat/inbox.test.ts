import { beforeEach, describe, expect, it } from 'vitest';
import { Notification } from '../../src/models/Notification.js';
import { createChatMessage } from '../support/factories/chat.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let installer;
let otherInstaller;
let admin;

beforeEach(async () => {
  installer = await createInstaller({ fullName: 'Aziz' });
  otherInstaller = await createInstaller({ fullName: 'Ulug‘bek' });
  admin = await createAdmin();
});

describe("the console's inbox", () => {
  async function listThreads(query) {
    return (await getBody(admin, '/admin/chat/threads', query)).items;
  }

  it('lists the longest wait first, despite a later message', async () => {
    await createChatMessage(installer, installer);
    await createChatMessage(otherInstaller, otherInstaller);
    await createChatMessage(installer, installer, { text: 'Javob bormi?' });

    expect(await listThreads({ state: 'unanswered' })).toMatchObject([
      { fullName: 'Aziz', unansweredCount: 2, lastMessageText: 'Javob bormi?' },
      { fullName: 'Ulug‘bek', unansweredCount: 1 },
    ]);
  });

  it('moves a thread to the answered list after a reply', async () => {
    await createChatMessage(installer, installer);

    await createChatMessage(admin, installer);

    expect(await listThreads({ state: 'unanswered' })).toEqual([]);
    expect(await listThreads({ state: 'answered' })).toMatchObject([{ unansweredCount: 0 }]);
  });

  it('counts the wait from the first message after the last reply', async () => {
    await createChatMessage(installer, installer);
    await createChatMessage(admin, installer);

    const { createdAt } = await createChatMessage(installer, installer);

    expect(await listThreads()).toMatchObject([{ unansweredSince: createdAt }]);
  });

  it("finds a thread by its installer's name", async () => {
    await createChatMessage(installer, installer);
    await createChatMessage(otherInstaller, otherInstaller);

    expect(await listThreads({ search: "ulug'" })).toMatchObject([{ fullName: 'Ulug‘bek' }]);
  });
});

describe("the installer's unread count", () => {
  function markRead(message) {
    return installer.api.post('/chat/read').send({ messageId: message.id });
  }

  it('counts only replies', async () => {
    await createChatMessage(installer, installer);
    await createChatMessage(admin, installer);

    expect(await getBody(installer, '/chat/thread')).toMatchObject({ unreadCount: 1 });
  });

  it('keeps a reply unread that arrived after the read one', async () => {
    const firstReply = await createChatMessage(admin, installer);
    await createChatMessage(admin, installer);

    const response = await markRead(firstReply);

    expect(response.body.unreadCount).toBe(1);
  });

  it('ignores a late request for an older message', async () => {
    const firstReply = await createChatMessage(admin, installer);
    await markRead(await createChatMessage(admin, installer));

    const response = await markRead(firstReply);

    expect(response.body.unreadCount).toBe(0);
  });

  it('marks the reply notifications read with the thread', async () => {
    await markRead(await createChatMessage(admin, installer));

    expect(await Notification.findAll()).toMatchObject([{ readAt: expect.any(Date) }]);
  });

  it("refuses another thread's message", async () => {
    const response = await markRead(await createChatMessage(admin, otherInstaller));

    expect(describeError(response)).toBe('404 not_found');
  });
});
