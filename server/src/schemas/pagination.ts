import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../config/limits.js';

interface Cursor {
  time: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const UUID_LENGTH = 36;

export function encodeCursor({ time, id }: Cursor): string {
  return `${time.getTime()}_${id}`;
}

function decodeCursor(text: string): Cursor {
  return { time: new Date(Number.parseInt(text, 10)), id: text.slice(-UUID_LENGTH) };
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'must be a nextCursor value')
    .transform(decodeCursor)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** For short reference lists, which are returned whole. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
