import {
  administratorInputSchema,
  administratorQuerySchema,
  administratorSchema,
  passwordResetInputSchema,
} from '../../schemas/administrators.js';
import { idParamsSchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { noContentSchema } from '../../schemas/responses.js';
import {
  addAdministrator,
  disableAdministrator,
  enableAdministrator,
} from '../../services/administrators/administratorAccounts.js';
import { listAdministrators } from '../../services/administrators/administratorQueries.js';
import { resetPassword } from '../../services/administrators/passwords.js';
import { defineRoute } from '../defineRoute.js';

export const adminAdministratorRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/administrators',
    operationId: 'adminListAdministrators',
    summary: 'Search administrators, newest first',
    access: 'admin',
    query: administratorQuerySchema,
    response: createPageSchema(administratorSchema),
    handler: ({ query }) => listAdministrators(query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/administrators',
    operationId: 'adminCreateAdministrator',
    summary: 'Add an administrator',
    access: 'admin',
    body: administratorInputSchema,
    status: 201,
    response: administratorSchema,
    handler: ({ context, session, body }) => addAdministrator(context, session.user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/administrators/:id/disable',
    operationId: 'adminDisableAdministrator',
    summary: 'Disable an administrator, except the last active one, and revoke the sessions',
    access: 'admin',
    params: idParamsSchema,
    response: administratorSchema,
    handler: ({ context, session, params }) =>
      disableAdministrator(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/administrators/:id/enable',
    operationId: 'adminEnableAdministrator',
    summary: 'Enable a disabled administrator',
    access: 'admin',
    params: idParamsSchema,
    response: administratorSchema,
    handler: ({ context, session, params }) =>
      enableAdministrator(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/administrators/:id/reset-password',
    operationId: 'adminResetPassword',
    summary: 'Set the password of another administrator and revoke the sessions',
    access: 'admin',
    params: idParamsSchema,
    body: passwordResetInputSchema,
    response: noContentSchema,
    handler: ({ context, session, params, body }) =>
      resetPassword(context, session.user.id, params.id, body.password),
  }),
];
