import { idParamsSchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { promoInputSchema, promoQuerySchema, promoSchema } from '../../schemas/promos.js';
import { noContentSchema } from '../../schemas/responses.js';
import { listPromos } from '../../services/catalogue/promoQueries.js';
import { createPromo, deletePromo, updatePromo } from '../../services/catalogue/promos.js';
import { defineRoute } from '../defineRoute.js';

export const adminPromoRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/promos',
    operationId: 'adminListPromos',
    summary: 'Search promos',
    access: 'admin',
    query: promoQuerySchema,
    response: createPageSchema(promoSchema),
    handler: ({ context, query }) => listPromos(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/promos',
    operationId: 'adminCreatePromo',
    summary: 'Create a promo',
    access: 'admin',
    body: promoInputSchema,
    status: 201,
    response: promoSchema,
    handler: ({ context, session, body }) => createPromo(context, session.user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/promos/:id',
    operationId: 'adminUpdatePromo',
    summary: 'Edit a promo',
    access: 'admin',
    params: idParamsSchema,
    body: promoInputSchema,
    response: promoSchema,
    handler: ({ context, session, params, body }) =>
      updatePromo(context, session.user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/promos/:id',
    operationId: 'adminDeletePromo',
    summary: 'Delete a promo; earned bonuses stay',
    access: 'admin',
    params: idParamsSchema,
    response: noContentSchema,
    handler: ({ context, session, params }) => deletePromo(context, session.user.id, params.id),
  }),
];
