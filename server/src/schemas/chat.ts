import { z } from 'zod';
import { MAX_CHAT_MESSAGE_LENGTH } from '../config/limits.js';
import { USER_ROLES } from '../models/User.js';
import { createTextSchema, idSchema, searchSchema } from './fields.js';
import { fileUrlSchema } from './files.js';
import { createPageSchema, pageQuerySchema } from './pagination.js';
import { errorResponseSchema } from './responses.js';

export const chatMessageSchema = z
  .object({
    id: z.string(),
    threadId: z.string(),
    clientId: z.string(),
    authorRole: z.enum(USER_ROLES),
    authorName: z.string(),
    text: z.string(),
    imageUrl: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'ChatMessage', description: 'Payload of the `chat:message` event' });
export type ChatMessageView = z.output<typeof chatMessageSchema>;

export const chatMessagePageSchema = createPageSchema(chatMessageSchema);

export const chatMessageInputSchema = z
  .object({
    clientId: idSchema,
    threadId: idSchema,
    text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH).default(''),
    imageUrl: fileUrlSchema.optional(),
  })
  .refine(({ text, imageUrl }) => text !== '' || imageUrl !== undefined, {
    path: ['text'],
    message: 'must not be empty without imageUrl',
  })
  .meta({ id: 'ChatMessageInput', description: 'Payload of the `chat:send` event' });
export type ChatMessageInput = z.output<typeof chatMessageInputSchema>;

export const chatSendResultSchema = z
  .union([z.object({ message: chatMessageSchema }), z.object({ error: errorResponseSchema })])
  .meta({ id: 'ChatSendResult', description: 'Acknowledgement of the `chat:send` event' });
export type ChatSendResult = z.output<typeof chatSendResultSchema>;

export const chatThreadSchema = z
  .object({ threadId: z.string(), unreadCount: z.int() })
  .meta({ id: 'ChatThread' });
export type ChatThreadView = z.output<typeof chatThreadSchema>;

export const chatHistorySchema = z
  .object({ ...chatThreadSchema.shape, ...chatMessagePageSchema.shape })
  .meta({ id: 'ChatHistory', description: 'Payload of the `chat:history` event' });
export type ChatHistory = z.output<typeof chatHistorySchema>;

export const chatReadInputSchema = z.object({ messageId: idSchema }).meta({ id: 'ChatReadInput' });

export const inboxThreadSchema = z
  .object({
    id: z.string(),
    fullName: z.string(),
    unansweredSince: z.date().nullable(),
    unansweredCount: z.int(),
    lastMessageText: z.string(),
    lastMessageAt: z.date(),
  })
  .meta({ id: 'InboxThread' });
export type InboxThread = z.output<typeof inboxThreadSchema>;

export const inboxQuerySchema = pageQuerySchema.extend({
  state: z.enum(['unanswered', 'answered']).meta({ id: 'InboxThreadState' }).default('unanswered'),
  search: searchSchema,
});
export type InboxQuery = z.output<typeof inboxQuerySchema>;
