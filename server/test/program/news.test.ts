import { beforeEach, expect, it } from 'vitest';
import { AuditEntry } from '../../src/models/AuditEntry.js';
import { createInstallation } from '../support/factories/installations.js';
import { downloadFile, SAMPLE_PHOTO } from '../support/factories/photos.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const CONTENT = { title: 'Yangi model', bodyMd: '**Premium 100 L** sotuvda.' };

let admin;
let installer;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createInstaller();
});

function postNewsItem(overrides) {
  return admin.api.post('/admin/news').send({ ...CONTENT, ...overrides });
}

async function createNewsItem(overrides) {
  return (await postNewsItem(overrides).expect(201)).body;
}

async function listTitles(user, path, query) {
  return (await getBody(user, path, query)).items.map((item) => item.title);
}

it('publishes a news item at once', async () => {
  const { id } = await createNewsItem();

  expect(await getBody(installer, `/news/${id}`)).toMatchObject({ ...CONTENT, imageUrl: null });
});

it('lists an excerpt instead of the body', async () => {
  const { id, publishedAt } = await createNewsItem({ bodyMd: 'a'.repeat(20_000) });

  expect((await getBody(installer, '/news')).items).toEqual([
    { id, title: 'Yangi model', excerpt: `${'a'.repeat(160)}…`, imageUrl: null, publishedAt },
  ]);
});

it('paginates by publication time, newest first', async () => {
  const draft = await createNewsItem({ title: 'Uchinchi', draft: true });
  await createNewsItem({ title: 'Birinchi' });
  await createNewsItem({ title: 'Ikkinchi' });
  await admin.api.post(`/admin/news/${draft.id}/publish`).expect(200);

  const { items, nextCursor } = await getBody(installer, '/news', { limit: 2 });

  expect(items).toMatchObject([{ title: 'Uchinchi' }, { title: 'Ikkinchi' }]);
  expect(await listTitles(installer, '/news', { cursor: nextCursor })).toEqual(['Birinchi']);
});

it('hides a draft from installers', async () => {
  const { id } = await createNewsItem({ draft: true });

  expect(await listTitles(installer, '/news')).toEqual([]);
  expect(describeError(await installer.api.get(`/news/${id}`))).toBe('404 not_found');
});

it('turns an unpublished item into a draft', async () => {
  const { id } = await createNewsItem();

  const response = await admin.api.post(`/admin/news/${id}/unpublish`);

  expect(response.body).toMatchObject({ state: 'draft', publishedAt: null });
  expect(await listTitles(installer, '/news')).toEqual([]);
});

it.each([
  ['publish', false],
  ['unpublish', true],
])('refuses to %s an item that is already in that state', async (action, draft) => {
  const { id } = await createNewsItem({ draft });

  const response = await admin.api.post(`/admin/news/${id}/${action}`);

  expect(describeError(response)).toBe('409 state_conflict');
});

it('keeps the publication date after an edit', async () => {
  const { id, publishedAt } = await createNewsItem();

  await admin.api.put(`/admin/news/${id}`).send({ title: 'Tuzatish', bodyMd: 'Yangi matn' });

  expect(await getBody(installer, `/news/${id}`)).toMatchObject({
    title: 'Tuzatish',
    excerpt: 'Yangi matn',
    publishedAt,
  });
});

it('lets installers download the image', async () => {
  const upload = await admin.api.post('/admin/files').attach('file', SAMPLE_PHOTO, 'cover.jpg');
  const { imageUrl } = await createNewsItem({ imageUrl: upload.body.url });

  expect((await downloadFile(installer, imageUrl)).status).toBe(200);
});

it("refuses an installer's private photo as the image", async () => {
  const { photoUrls } = await createInstallation(installer);

  expect(describeError(await postNewsItem({ imageUrl: photoUrls[0] }))).toBe('422 invalid_photo');
});

it.each([
  ['an image on another host', { imageUrl: 'https://example.com/cover.jpg' }],
  ['a blank title', { title: ' ' }],
  ['a body of 20,001 characters', { bodyMd: 'a'.repeat(20_001) }],
])('refuses %s', async (_description, overrides) => {
  expect(describeError(await postNewsItem(overrides))).toBe('400 validation_failed');
});

it.each([
  [{ state: 'draft' }, ['Qoralama']],
  [{ search: "o'rnatish" }, ['O‘rnatish qoidalari']],
])('filters the console list by %o', async (query, expectedTitles) => {
  await createNewsItem({ title: 'Qoralama', draft: true });
  await createNewsItem({ title: 'O‘rnatish qoidalari' });

  expect(await listTitles(admin, '/admin/news', query)).toEqual(expectedTitles);
});

it('audits every change', async () => {
  const { id } = await createNewsItem({ draft: true });
  await admin.api.put(`/admin/news/${id}`).send({ ...CONTENT, title: 'Tuzatish' });
  await admin.api.post(`/admin/news/${id}/publish`);
  await admin.api.post(`/admin/news/${id}/unpublish`);

  const entries = await AuditEntry.findAll({ where: { targetId: id }, order: ['createdAt'] });

  expect(entries.map((entry) => entry.action)).toEqual([
    'news.create',
    'news.update',
    'news.publish',
    'news.unpublish',
  ]);
});
