import { MAX_PHOTO_BYTES } from '../config/limits.js';
import { chatMessagePageSchema, chatReadInputSchema, chatThreadSchema } from '../schemas/chat.js';
import { fileInputSchema, uploadedFileSchema } from '../schemas/files.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { uploadChatImage } from '../services/chat/chatImages.js';
import { listChatMessages } from '../services/chat/messageQueries.js';
import { getChatThread, markChatRead } from '../services/chat/readState.js';
import { defineRoute } from './defineRoute.js';

export const chatRoutes = [
  defineRoute({
    method: 'get',
    path: '/chat/thread',
    operationId: 'getChatThread',
    summary: 'Get the id of the support thread and its number of unread replies',
    access: 'installer',
    response: chatThreadSchema,
    handler: ({ session }) => getChatThread(session.user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/chat/messages',
    operationId: 'listChatMessages',
    summary: 'List the messages of the support thread, newest first',
    access: 'installer',
    query: pageQuerySchema,
    response: chatMessagePageSchema,
    handler: ({ session, query }) => listChatMessages(session.user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/chat/read',
    operationId: 'markChatRead',
    summary: 'Mark the support thread read up to a message',
    access: 'installer',
    body: chatReadInputSchema,
    response: chatThreadSchema,
    handler: ({ context, session, body }) => markChatRead(context, session.user.id, body.messageId),
  }),
  defineRoute({
    method: 'post',
    path: '/chat/images',
    operationId: 'uploadChatImage',
    summary: 'Upload an image for the imageUrl of a chat:send event',
    access: 'installer',
    body: fileInputSchema,
    multipart: { maxFileBytes: MAX_PHOTO_BYTES, maxFileCount: 1 },
    status: 201,
    response: uploadedFileSchema,
    handler: ({ context, session, body }) =>
      uploadChatImage(context, session.user, session.user.id, body.file),
  }),
];
