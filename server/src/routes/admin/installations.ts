import {
  adminInstallationQuerySchema,
  adminInstallationSchema,
  installationReviewSchema,
  reviewQueueItemSchema,
  reviewQueueQuerySchema,
} from '../../schemas/adminInstallations.js';
import { idParamsSchema, reasonBodySchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import {
  getInstallationReview,
  listAdminInstallations,
  listReviewQueue,
} from '../../services/installations/adminInstallationQueries.js';
import {
  approveInstallation,
  rejectInstallation,
  reverseInstallation,
} from '../../services/installations/reviewInstallation.js';
import { defineRoute } from '../defineRoute.js';

export const adminInstallationRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/review-queue',
    operationId: 'adminListReviewQueue',
    summary: 'List pending installations, oldest first',
    access: 'admin',
    query: reviewQueueQuerySchema,
    response: createPageSchema(reviewQueueItemSchema),
    handler: ({ query }) => listReviewQueue(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/installations',
    operationId: 'adminListInstallations',
    summary: 'Search installations by time of receipt',
    access: 'admin',
    query: adminInstallationQuerySchema,
    response: createPageSchema(adminInstallationSchema),
    handler: ({ query }) => listAdminInstallations(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/installations/:id',
    operationId: 'adminGetInstallation',
    summary: 'Get an installation for review',
    access: 'admin',
    params: idParamsSchema,
    response: installationReviewSchema,
    handler: ({ params }) => getInstallationReview(params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/installations/:id/approve',
    operationId: 'adminApproveInstallation',
    summary: 'Approve a pending installation and confirm its bonus',
    access: 'admin',
    params: idParamsSchema,
    response: installationReviewSchema,
    handler: ({ context, session, params }) =>
      approveInstallation(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/installations/:id/reject',
    operationId: 'adminRejectInstallation',
    summary: 'Reject a pending installation and free its serial',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: installationReviewSchema,
    handler: ({ context, session, params, body }) =>
      rejectInstallation(context, session.user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/installations/:id/reverse',
    operationId: 'adminReverseInstallation',
    summary: 'Reverse an approval and offset its bonus',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: installationReviewSchema,
    handler: ({ context, session, params, body }) =>
      reverseInstallation(context, session.user.id, params.id, body.reason),
  }),
];
