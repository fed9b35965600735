import { idParamsSchema, reasonBodySchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import {
  installerDetailSchema,
  installerInputSchema,
  installerQuerySchema,
  userSchema,
} from '../../schemas/users.js';
import {
  activateInstaller,
  blockInstaller,
  rejectInstaller,
} from '../../services/accounts/accountStates.js';
import { getInstallerDetail, listInstallers } from '../../services/accounts/installerQueries.js';
import { updateInstaller } from '../../services/accounts/updateInstaller.js';
import { defineRoute } from '../defineRoute.js';

export const adminUserRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/users',
    operationId: 'adminListInstallers',
    summary: 'Search installers, newest first',
    access: 'admin',
    query: installerQuerySchema,
    response: createPageSchema(userSchema),
    handler: ({ query }) => listInstallers(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/users/:id',
    operationId: 'adminGetInstaller',
    summary: 'Get an installer',
    access: 'admin',
    params: idParamsSchema,
    response: installerDetailSchema,
    handler: ({ params }) => getInstallerDetail(params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/users/:id',
    operationId: 'adminUpdateInstaller',
    summary: 'Change the region or phone; a new phone revokes all sessions',
    access: 'admin',
    params: idParamsSchema,
    body: installerInputSchema,
    response: installerDetailSchema,
    handler: ({ context, session, params, body }) =>
      updateInstaller(context, session.user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/activate',
    operationId: 'adminActivateInstaller',
    summary: 'Activate a pending, rejected or blocked account',
    access: 'admin',
    params: idParamsSchema,
    response: installerDetailSchema,
    handler: ({ context, session, params }) =>
      activateInstaller(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/reject',
    operationId: 'adminRejectInstaller',
    summary: 'Reject a pending account',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: installerDetailSchema,
    handler: ({ context, session, params, body }) =>
      rejectInstaller(context, session.user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/block',
    operationId: 'adminBlockInstaller',
    summary: 'Block an active account',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: installerDetailSchema,
    handler: ({ context, session, params, body }) =>
      blockInstaller(context, session.user.id, params.id, body.reason),
  }),
];
