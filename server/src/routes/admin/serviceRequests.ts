import {
  adminRequestQuerySchema,
  adminRequestSchema,
  requestDetailSchema,
  requestInputSchema,
} from '../../schemas/adminServiceRequests.js';
import { idParamsSchema, reasonBodySchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import {
  getRequestDetail,
  listAdminRequests,
} from '../../services/serviceRequests/adminRequestQueries.js';
import { cancelRequest } from '../../services/serviceRequests/cancelRequest.js';
import { approveFee, declineFee } from '../../services/serviceRequests/decideFee.js';
import { releaseRequest } from '../../services/serviceRequests/releaseRequest.js';
import { createRequest, updateRequest } from '../../services/serviceRequests/saveRequest.js';
import { defineRoute } from '../defineRoute.js';

export const adminServiceRequestRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/service-requests',
    operationId: 'adminListServiceRequests',
    summary: 'Search service requests, newest first',
    access: 'admin',
    query: adminRequestQuerySchema,
    response: createPageSchema(adminRequestSchema),
    handler: ({ context, query }) => listAdminRequests(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/service-requests',
    operationId: 'adminCreateServiceRequest',
    summary: "Create a service request and notify its region's installers",
    access: 'admin',
    body: requestInputSchema,
    status: 201,
    response: requestDetailSchema,
    handler: ({ context, session, body }) => createRequest(context, session.user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/service-requests/:id',
    operationId: 'adminGetServiceRequest',
    summary: 'Get a service request with its history',
    access: 'admin',
    params: idParamsSchema,
    response: requestDetailSchema,
    handler: ({ context, params }) => getRequestDetail(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/service-requests/:id',
    operationId: 'adminUpdateServiceRequest',
    summary: 'Edit an open or taken request; fee, payer and region are frozen while it is taken',
    access: 'admin',
    params: idParamsSchema,
    body: requestInputSchema,
    response: requestDetailSchema,
    handler: ({ context, session, params, body }) =>
      updateRequest(context, session.user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/service-requests/:id/release',
    operationId: 'adminReleaseServiceRequest',
    summary: 'Unassign a taken request and reopen it',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: requestDetailSchema,
    handler: ({ context, session, params, body }) =>
      releaseRequest(context, session.user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/service-requests/:id/cancel',
    operationId: 'adminCancelServiceRequest',
    summary: 'Cancel an open or taken request',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: requestDetailSchema,
    handler: ({ context, session, params, body }) =>
      cancelRequest(context, session.user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/service-requests/:id/approve-fee',
    operationId: 'adminApproveServiceFee',
    summary: "Approve a manufacturer-paid fee and credit the installer's wallet",
    access: 'admin',
    params: idParamsSchema,
    response: requestDetailSchema,
    handler: ({ context, session, params }) => approveFee(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/service-requests/:id/decline-fee',
    operationId: 'adminDeclineServiceFee',
    summary: 'Decline a manufacturer-paid fee',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: requestDetailSchema,
    handler: ({ context, session, params, body }) =>
      declineFee(context, session.user.id, params.id, body.reason),
  }),
];
