import { idParamsSchema } from '../schemas/fields.js';
import { fileQuerySchema } from '../schemas/files.js';
import { downloadSchema } from '../schemas/responses.js';
import { readPhoto } from '../services/files/readPhoto.js';
import { defineRoute } from './defineRoute.js';

export const fileRoutes = [
  defineRoute({
    method: 'get',
    path: '/files/:id',
    operationId: 'getFile',
    summary: 'Download a photo as JPEG',
    access: 'session',
    params: idParamsSchema,
    query: fileQuerySchema,
    response: downloadSchema,
    handler: ({ context, session, params, query }) =>
      readPhoto(context, session.user, params.id, query.size),
  }),
];
