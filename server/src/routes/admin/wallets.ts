import { idParamsSchema } from '../../schemas/fields.js';
import { createPageSchema, pageQuerySchema } from '../../schemas/pagination.js';
import {
  adjustmentInputSchema,
  adjustmentSchema,
  adminWalletTxSchema,
  walletSchema,
} from '../../schemas/wallet.js';
import { adjustBalance } from '../../services/wallet/adjustments.js';
import {
  getInstallerWallet,
  listInstallerWalletTxs,
} from '../../services/wallet/adminWalletQueries.js';
import { defineRoute } from '../defineRoute.js';

export const adminWalletRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/users/:id/wallet',
    operationId: 'adminGetWallet',
    summary: "Get an installer's wallet totals",
    access: 'admin',
    params: idParamsSchema,
    response: walletSchema,
    handler: ({ params }) => getInstallerWallet(params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/users/:id/wallet/transactions',
    operationId: 'adminListWalletTransactions',
    summary: "List an installer's ledger rows, newest first",
    access: 'admin',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(adminWalletTxSchema),
    handler: ({ params, query }) => listInstallerWalletTxs(params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/adjustments',
    operationId: 'adminAdjustBalance',
    summary: "Credit or debit an installer's balance",
    access: 'admin',
    params: idParamsSchema,
    body: adjustmentInputSchema,
    status: 201,
    response: adjustmentSchema,
    handler: ({ context, session, params, body }) =>
      adjustBalance(context, session.user.id, params.id, body),
  }),
];
