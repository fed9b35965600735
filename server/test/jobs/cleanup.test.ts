import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteExpiredRecords } from '../../src/jobs/deleteExpiredRecords.js';
import { deleteOrphanedFiles } from '../../src/jobs/deleteOrphanedFiles.js';
import { Session } from '../../src/models/Session.js';
import { SmsCode } from '../../src/models/SmsCode.js';
import { DAY_SECONDS } from '../../src/time/durations.js';
import { createInstallation } from '../support/factories/installations.js';
import { downloadFile, listUploadedFiles, SAMPLE_PHOTO } from '../support/factories/photos.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { createApiClient, server, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('deleteExpiredRecords', () => {
  it.each([
    [299, 1],
    [300, 0],
  ])('leaves, %i seconds after an SMS, %i codes', async (seconds, expectedCount) => {
    await createApiClient().post('/auth/login').send({ phone: '+998901234567' });
    server.context.clock.setTime((await SmsCode.findOne()).createdAt);
    server.context.clock.advanceSeconds(seconds);

    await deleteExpiredRecords(server.context);

    expect(await SmsCode.count()).toBe(expectedCount);
  });

  it('deletes only the expired sessions', async () => {
    await createAdmin();
    const { authId } = await createInstaller();
    server.context.clock.advanceSeconds(DAY_SECONDS);

    await deleteExpiredRecords(server.context);

    expect(await Session.findAll({ raw: true })).toMatchObject([{ authId }]);
  });
});

describe('deleteOrphanedFiles', () => {
  async function runAfterDays(dayCount) {
    server.context.clock.advanceSeconds(dayCount * DAY_SECONDS);
    await deleteOrphanedFiles(server.context);
  }

  async function uploadImage(admin) {
    const response = await admin.api.post('/admin/files').attach('file', SAMPLE_PHOTO, 'image.jpg');
    return response.body.url;
  }

  it.each([
    [6, 2],
    [8, 0],
  ])('leaves, %i days after an unused upload, %i files', async (dayCount, expectedCount) => {
    await uploadImage(await createAdmin());

    await runAfterDays(dayCount);

    expect(await listUploadedFiles()).toHaveLength(expectedCount);
  });

  it('keeps an image that a news item uses', async () => {
    const admin = await createAdmin();
    const imageUrl = await uploadImage(admin);
    await admin.api
      .post('/admin/news')
      .send({ title: 'Yangilik', bodyMd: 'Matn', imageUrl })
      .expect(201);

    await runAfterDays(8);

    expect((await downloadFile(await createInstaller(), imageUrl)).status).toBe(200);
  });

  it("deletes old content without a row, and keeps an installation's photo and a foreign file", async () => {
    server.context.clock.setTime(new Date());
    await createInstallation(await createInstaller());
    await server.context.fileStorage.writeFile('backup-notes.txt', Buffer.from('text'));
    const expectedFiles = await listUploadedFiles();
    await server.context.fileStorage.writeFile(`${randomUUID()}-full.jpg`, SAMPLE_PHOTO);

    await runAfterDays(8);

    expect((await listUploadedFiles()).sort()).toEqual(expectedFiles.sort());
  });

  it('keeps the content of an upload in progress', async () => {
    server.context.clock.setTime(new Date());
    await server.context.fileStorage.writeFile(`${randomUUID()}-full.jpg`, SAMPLE_PHOTO);

    await runAfterDays(0);

    expect(await listUploadedFiles()).toHaveLength(1);
  });
});
