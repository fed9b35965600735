import { idParamsSchema } from '../schemas/fields.js';
import { createPageSchema, pageQuerySchema } from '../schemas/pagination.js';
import { adjustmentSchema, walletSchema, walletTxSchema } from '../schemas/wallet.js';
import { getAdjustment } from '../services/wallet/adjustments.js';
import { getWallet, listWalletTxs } from '../services/wallet/walletQueries.js';
import { defineRoute } from './defineRoute.js';

export const walletRoutes = [
  defineRoute({
    method: 'get',
    path: '/wallet',
    operationId: 'getWallet',
    summary: 'Get the wallet totals',
    access: 'activeInstaller',
    response: walletSchema,
    handler: ({ session }) => getWallet(session.user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/transactions',
    operationId: 'listWalletTransactions',
    summary: 'List the ledger rows, newest first',
    access: 'activeInstaller',
    query: pageQuerySchema,
    response: createPageSchema(walletTxSchema),
    handler: ({ session, query }) => listWalletTxs(session.user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/adjustments/:id',
    operationId: 'getAdjustment',
    summary: 'Get a balance adjustment with its reason',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: adjustmentSchema,
    handler: ({ session, params }) => getAdjustment(session.user.id, params.id),
  }),
];
