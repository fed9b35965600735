import { MAX_PHOTO_BYTES } from '../config/limits.js';
import { idParamsSchema, reasonBodySchema } from '../schemas/fields.js';
import { createPageSchema } from '../schemas/pagination.js';
import { noContentSchema } from '../schemas/responses.js';
import {
  assignedRequestQuerySchema,
  assignedRequestSchema,
  completionInputSchema,
  openRequestQuerySchema,
  openRequestSchema,
  requestCountsSchema,
} from '../schemas/serviceRequests.js';
import { completeRequest } from '../services/serviceRequests/completeRequest.js';
import {
  countRequests,
  getAssignedRequest,
  listAssignedRequests,
  listOpenRequests,
} from '../services/serviceRequests/installerRequestQueries.js';
import { releaseOwnRequest } from '../services/serviceRequests/releaseRequest.js';
import { takeRequest } from '../services/serviceRequests/takeRequest.js';
import { defineRoute } from './defineRoute.js';

export const serviceRequestRoutes = [
  defineRoute({
    method: 'get',
    path: '/service-requests',
    operationId: 'listOpenServiceRequests',
    summary:
      "List the own region's open requests, nearest first or, without a position, newest first",
    access: 'activeInstaller',
    query: openRequestQuerySchema,
    response: createPageSchema(openRequestSchema),
    handler: ({ session, query }) => listOpenRequests(session.user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/service-requests/assigned',
    operationId: 'listAssignedServiceRequests',
    summary: 'List own requests: all taken ones, then a page of closed ones',
    access: 'activeInstaller',
    query: assignedRequestQuerySchema,
    response: createPageSchema(assignedRequestSchema),
    handler: ({ session, query }) => listAssignedRequests(session.user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/service-requests/counts',
    operationId: 'getServiceRequestCounts',
    summary: "Count the region's open requests and the own taken ones",
    access: 'activeInstaller',
    response: requestCountsSchema,
    handler: ({ session }) => countRequests(session.user),
  }),
  defineRoute({
    method: 'get',
    path: '/service-requests/:id',
    operationId: 'getServiceRequest',
    summary: 'Get an own request; it holds customer data only while taken',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: assignedRequestSchema,
    handler: ({ session, params }) => getAssignedRequest(session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/service-requests/:id/take',
    operationId: 'takeServiceRequest',
    summary: 'Take an open request; idempotent for its assignee',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: assignedRequestSchema,
    handler: ({ context, session, params }) => takeRequest(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/service-requests/:id/release',
    operationId: 'releaseServiceRequest',
    summary: 'Return a taken request to the open list',
    access: 'activeInstaller',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: noContentSchema,
    handler: ({ context, session, params, body }) =>
      releaseOwnRequest(context, session.user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/service-requests/:id/complete',
    operationId: 'completeServiceRequest',
    summary: 'Complete a taken request; idempotent for its assignee',
    access: 'activeInstaller',
    params: idParamsSchema,
    body: completionInputSchema,
    multipart: { maxFileBytes: MAX_PHOTO_BYTES, maxFileCount: 1 },
    response: assignedRequestSchema,
    handler: ({ context, session, params, body }) =>
      completeRequest(context, session.user.id, params.id, body),
  }),
];
