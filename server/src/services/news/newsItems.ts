import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import type { AuditAction } from '../../models/AuditEntry.js';
import { NewsItem } from '../../models/NewsItem.js';
import type { AdminNewsItem, NewsContent, NewsInput } from '../../schemas/news.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { assertContentImage } from '../files/contentImages.js';
import type { ServiceContext } from '../ServiceContext.js';
import { createExcerpt } from './createExcerpt.js';
import { getNewsItem } from './newsQueries.js';

type ContentFields = Pick<NewsItem, 'title' | 'bodyMd' | 'imageId'>;

interface NewsChange {
  action: AuditAction;
  values: ContentFields | Pick<NewsItem, 'publishedAt'>;
}

async function resolveContent(content: NewsContent): Promise<ContentFields> {
  // The request schema has already reduced imageUrl to its file id.
  const { title, bodyMd, imageUrl: imageId = null } = content;
  if (imageId) await assertContentImage(imageId);
  return { title, bodyMd, imageId };
}

async function lockNewsItem(id: string): Promise<NewsItem> {
  return requireRecord(await NewsItem.findByPk(id, { lock: true }), 'NewsItem', id);
}

async function applyChange(
  context: ServiceContext,
  actorId: string,
  item: NewsItem,
  { action, values }: NewsChange,
): Promise<AdminNewsItem> {
  await recordAuditEntry(context, {
    actorId,
    action,
    targetId: item.id,
    ...describeChanges(item, values),
  });
  item.set(values);
  item.excerpt = createExcerpt(item.bodyMd);
  await item.save();
  return getNewsItem(item.id);
}

export function createNewsItem(
  context: ServiceContext,
  actorId: string,
  input: NewsInput,
): Promise<AdminNewsItem> {
  return runInTransaction(async () => {
    const now = context.clock.getTime();
    const values = { ...(await resolveContent(input)), publishedAt: input.draft ? null : now };
    const excerpt = createExcerpt(values.bodyMd);
    const { id } = await NewsItem.create({ ...values, excerpt, createdAt: now });
    await recordAuditEntry(context, {
      actorId,
      action: 'news.create',
      targetId: id,
      newValues: values,
    });
    return getNewsItem(id);
  });
}

/** Keeps the state and the publication date. */
export function updateNewsItem(
  context: ServiceContext,
  actorId: string,
  id: string,
  content: NewsContent,
): Promise<AdminNewsItem> {
  return runInTransaction(async () => {
    const item = await lockNewsItem(id);
    const values = await resolveContent(content);
    return applyChange(context, actorId, item, { action: 'news.update', values });
  });
}

export function publishNewsItem(
  context: ServiceContext,
  actorId: string,
  id: string,
): Promise<AdminNewsItem> {
  return runInTransaction(async () => {
    const item = await lockNewsItem(id);
    if (item.publishedAt) throw new ApiError('state_conflict', `NewsItem ${id} is not a draft`);
    const values = { publishedAt: context.clock.getTime() };
    return applyChange(context, actorId, item, { action: 'news.publish', values });
  });
}

export function unpublishNewsItem(
  context: ServiceContext,
  actorId: string,
  id: string,
): Promise<AdminNewsItem> {
  return runInTransaction(async () => {
    const item = await lockNewsItem(id);
    if (!item.publishedAt) throw new ApiError('state_conflict', `NewsItem ${id} is not published`);
    const values = { publishedAt: null };
    return applyChange(context, actorId, item, { action: 'news.unpublish', values });
  });
}
