import { MAX_PHOTO_BYTES } from '../../config/limits.js';
import { chatMessagePageSchema, inboxQuerySchema, inboxThreadSchema } from '../../schemas/chat.js';
import { idParamsSchema } from '../../schemas/fields.js';
import { fileInputSchema, uploadedFileSchema } from '../../schemas/files.js';
import { createPageSchema, pageQuerySchema } from '../../schemas/pagination.js';
import { uploadChatImage } from '../../services/chat/chatImages.js';
import { listInboxThreads } from '../../services/chat/listInboxThreads.js';
import { listChatMessages } from '../../services/chat/messageQueries.js';
import { defineRoute } from '../defineRoute.js';

export const adminChatRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/chat/threads',
    operationId: 'adminListChatThreads',
    summary: 'List unanswered threads, longest waiting first, or answered ones, newest first',
    access: 'admin',
    query: inboxQuerySchema,
    response: createPageSchema(inboxThreadSchema),
    handler: ({ query }) => listInboxThreads(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/chat/threads/:id/messages',
    operationId: 'adminListChatMessages',
    summary: "List a thread's messages, newest first; a thread's id is its installer's id",
    access: 'admin',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: chatMessagePageSchema,
    handler: ({ params, query }) => listChatMessages(params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/chat/threads/:id/images',
    operationId: 'adminUploadChatImage',
    summary: 'Upload an image for a reply in a thread',
    access: 'admin',
    params: idParamsSchema,
    body: fileInputSchema,
    multipart: { maxFileBytes: MAX_PHOTO_BYTES, maxFileCount: 1 },
    status: 201,
    response: uploadedFileSchema,
    handler: ({ context, session, params, body }) =>
      uploadChatImage(context, session.user, params.id, body.file),
  }),
];
