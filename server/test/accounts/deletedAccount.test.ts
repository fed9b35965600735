import { beforeEach, expect, it } from 'vitest';
import { sendChatMessage } from '../support/factories/chat.js';
import { createApprovedInstallation } from '../support/factories/installations.js';
import { SAMPLE_PHOTO } from '../support/factories/photos.js';
import { adjustBalance } from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;
let installation;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
  installation = await createApprovedInstallation(installer, admin);
  await installer.api.delete('/me').expect(204);
});

function sendAction(path) {
  return admin.api.post(`/admin/${path}`).send({ reason: 'Soxta surat' });
}

it.each([
  ['a reversal', () => sendAction(`installations/${installation.id}/reverse`)],
  ['an adjustment', () => adjustBalance(admin, installer, 50_000)],
  ['an activation', () => sendAction(`users/${installer.id}/activate`)],
  ['a rejection', () => sendAction(`users/${installer.id}/reject`)],
  ['a block', () => sendAction(`users/${installer.id}/block`)],
  [
    'a new phone',
    () => admin.api.patch(`/admin/users/${installer.id}`).send({ phone: '901234567' }),
  ],
  [
    'a chat image',
    () =>
      admin.api
        .post(`/admin/chat/threads/${installer.id}/images`)
        .attach('file', SAMPLE_PHOTO, 'photo.jpg'),
  ],
])('refuses %s', async (_description, sendRequest) => {
  expect(describeError(await sendRequest())).toBe('409 state_conflict');
});

it('refuses a chat reply', async () => {
  expect((await sendChatMessage(admin, installer)).error.code).toBe('state_conflict');
});
