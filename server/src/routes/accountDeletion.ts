import { deletionPreviewSchema, previousAccountSchema } from '../schemas/accountDeletion.js';
import { idParamsSchema } from '../schemas/fields.js';
import { createPageSchema, createSinglePage } from '../schemas/pagination.js';
import { noContentSchema } from '../schemas/responses.js';
import { deleteAccount } from '../services/accounts/deleteAccount.js';
import { getDeletionPreview } from '../services/accounts/getDeletionPreview.js';
import { listPreviousAccounts } from '../services/accounts/listPreviousAccounts.js';
import { defineRoute } from './defineRoute.js';

export const accountDeletionRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/deletion-preview',
    operationId: 'getDeletionPreview',
    summary: 'Get what deleting the account would forfeit, and what prevents it',
    access: 'installer',
    response: deletionPreviewSchema,
    handler: ({ session }) => getDeletionPreview(session.user.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Erase the account's personal data and zero its balance",
    access: 'installer',
    response: noContentSchema,
    handler: ({ context, session }) => deleteAccount(context, session.user),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/users/:id/previous-accounts',
    operationId: 'adminListPreviousAccounts',
    summary: "List the deleted accounts that had an installer's phone",
    access: 'admin',
    params: idParamsSchema,
    response: createPageSchema(previousAccountSchema),
    handler: async ({ context, params }) =>
      createSinglePage(await listPreviousAccounts(context, params.id)),
  }),
];
