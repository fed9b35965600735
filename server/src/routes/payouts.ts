import { idParamsSchema } from '../schemas/fields.js';
import { payoutInputSchema, payoutSchema } from '../schemas/payouts.js';
import { getPayout } from '../services/payouts/payoutQueries.js';
import { requestPayout } from '../services/payouts/requestPayout.js';
import { defineRoute } from './defineRoute.js';

export const payoutRoutes = [
  defineRoute({
    method: 'post',
    path: '/payouts',
    operationId: 'requestPayout',
    summary: 'Request a payout and reserve its amount',
    access: 'activeInstaller',
    body: payoutInputSchema,
    status: 201,
    response: payoutSchema,
    handler: ({ context, session, body }) => requestPayout(context, session.user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts/:id',
    operationId: 'getPayout',
    summary: 'Get a payout',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: payoutSchema,
    handler: ({ session, params }) => getPayout(session.user.id, params.id),
  }),
];
