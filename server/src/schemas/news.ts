import { z } from 'zod';
import { MAX_NEWS_BODY_LENGTH } from '../config/limits.js';
import { createTextSchema, nameSchema, searchSchema } from './fields.js';
import { fileUrlSchema } from './files.js';
import { pageQuerySchema } from './pagination.js';

const newsStateSchema = z.enum(['draft', 'published']).meta({ id: 'NewsState' });

const SUMMARY_SHAPE = {
  id: z.string(),
  title: z.string(),
  excerpt: z.string(),
  imageUrl: z.string().nullable(),
};

export const newsSummarySchema = z
  .object({ ...SUMMARY_SHAPE, publishedAt: z.date() })
  .meta({ id: 'NewsSummary' });
export type NewsSummary = z.output<typeof newsSummarySchema>;

export const newsItemSchema = z
  .object({ ...newsSummarySchema.shape, bodyMd: z.string() })
  .meta({ id: 'NewsItem' });
export type NewsItemView = z.output<typeof newsItemSchema>;

export const adminNewsSummarySchema = z
  .object({
    ...SUMMARY_SHAPE,
    state: newsStateSchema,
    publishedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'AdminNewsSummary' });
export type AdminNewsSummary = z.output<typeof adminNewsSummarySchema>;

export const adminNewsItemSchema = z
  .object({ ...adminNewsSummarySchema.shape, bodyMd: z.string() })
  .meta({ id: 'AdminNewsItem' });
export type AdminNewsItem = z.output<typeof adminNewsItemSchema>;

export const newsContentSchema = z
  .object({
    title: nameSchema,
    bodyMd: createTextSchema(MAX_NEWS_BODY_LENGTH).min(1),
    imageUrl: z.union([fileUrlSchema, z.null()]).optional(),
  })
  .meta({ id: 'NewsContent' });
export type NewsContent = z.output<typeof newsContentSchema>;

export const newsInputSchema = z
  .object({ ...newsContentSchema.shape, draft: z.boolean().default(false) })
  .meta({ id: 'NewsInput' });
export type NewsInput = z.output<typeof newsInputSchema>;

export const newsQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: newsStateSchema.optional(),
});
export type NewsQuery = z.output<typeof newsQuerySchema>;
