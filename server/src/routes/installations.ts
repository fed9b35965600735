import { MAX_INSTALLATION_PHOTO_COUNT, MAX_PHOTO_BYTES } from '../config/limits.js';
import { idParamsSchema } from '../schemas/fields.js';
import {
  installationInputSchema,
  installationQuerySchema,
  installationSchema,
} from '../schemas/installations.js';
import { createPageSchema } from '../schemas/pagination.js';
import {
  getInstallation,
  listInstallations,
} from '../services/installations/installationQueries.js';
import { submitInstallation } from '../services/installations/submitInstallation.js';
import { defineRoute } from './defineRoute.js';

export const installationRoutes = [
  defineRoute({
    method: 'get',
    path: '/installations',
    operationId: 'listInstallations',
    summary: 'List own installations, newest first',
    access: 'activeInstaller',
    query: installationQuerySchema,
    response: createPageSchema(installationSchema),
    handler: ({ session, query }) => listInstallations(session.user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/installations',
    operationId: 'submitInstallation',
    summary: 'Submit an installation; idempotent by clientId',
    access: 'activeInstaller',
    body: installationInputSchema,
    multipart: { maxFileBytes: MAX_PHOTO_BYTES, maxFileCount: MAX_INSTALLATION_PHOTO_COUNT },
    status: 201,
    response: installationSchema,
    handler: ({ context, session, body }) => submitInstallation(context, session.user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/installations/:id',
    operationId: 'getInstallation',
    summary: 'Get an own installation',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: installationSchema,
    handler: ({ session, params }) => getInstallation(session.user.id, params.id),
  }),
];
