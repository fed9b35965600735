import { idParamsSchema, reasonBodySchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import {
  adminPayoutQuerySchema,
  adminPayoutSchema,
  batchPaymentInputSchema,
  paymentInputSchema,
  payoutSelectionSchema,
  revealedCardSchema,
} from '../../schemas/payouts.js';
import { downloadSchema, noContentSchema } from '../../schemas/responses.js';
import {
  exportPayouts,
  releasePayoutClaim,
  revealPayoutCard,
} from '../../services/payouts/payoutClaims.js';
import {
  markPayoutPaid,
  markPayoutsPaid,
  rejectPayout,
} from '../../services/payouts/payoutDecisions.js';
import { getAdminPayout, listAdminPayouts } from '../../services/payouts/payoutQueries.js';
import { defineRoute } from '../defineRoute.js';

export const adminPayoutRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/payouts',
    operationId: 'adminListPayouts',
    summary: 'Search payouts: requested ones oldest first, otherwise newest first',
    access: 'admin',
    query: adminPayoutQuerySchema,
    response: createPageSchema(adminPayoutSchema),
    handler: ({ query }) => listAdminPayouts(query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/export',
    operationId: 'adminExportPayoutBatch',
    summary: 'Claim payouts and download them, with card numbers, as XLSX for the bank',
    access: 'admin',
    body: payoutSelectionSchema,
    response: downloadSchema,
    handler: ({ context, session, body }) =>
      exportPayouts(context, session.user.id, body.payoutIds),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/mark-paid',
    operationId: 'adminMarkPayoutBatchPaid',
    summary: 'Mark several payouts paid: all of them or none',
    access: 'admin',
    body: batchPaymentInputSchema,
    response: noContentSchema,
    handler: ({ context, session, body }) => markPayoutsPaid(context, session.user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/payouts/:id',
    operationId: 'adminGetPayout',
    summary: 'Get a payout with its claim and flags',
    access: 'admin',
    params: idParamsSchema,
    response: adminPayoutSchema,
    handler: ({ params }) => getAdminPayout(params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/:id/reveal-card',
    operationId: 'adminRevealPayoutCard',
    summary: 'Claim a payout and get its full card number',
    access: 'admin',
    params: idParamsSchema,
    response: revealedCardSchema,
    handler: ({ context, session, params }) =>
      revealPayoutCard(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/:id/release-claim',
    operationId: 'adminReleasePayoutClaim',
    summary: 'Release the claim of a payout that was not transferred',
    access: 'admin',
    params: idParamsSchema,
    response: adminPayoutSchema,
    handler: ({ context, session, params }) =>
      releasePayoutClaim(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/:id/mark-paid',
    operationId: 'adminMarkPayoutPaid',
    summary: 'Mark a payout paid',
    access: 'admin',
    params: idParamsSchema,
    body: paymentInputSchema,
    response: adminPayoutSchema,
    handler: ({ context, session, params, body }) =>
      markPayoutPaid(context, session.user.id, params.id, body.bankReference),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/:id/reject',
    operationId: 'adminRejectPayout',
    summary: 'Reject an unclaimed payout and restore the balance',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: adminPayoutSchema,
    handler: ({ context, session, params, body }) =>
      rejectPayout(context, session.user.id, params.id, body.reason),
  }),
];
