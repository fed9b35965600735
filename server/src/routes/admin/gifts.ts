import { idParamsSchema, reasonBodySchema } from '../../schemas/fields.js';
import {
  adminGiftOrderQuerySchema,
  adminGiftOrderSchema,
  giftOrderSchema,
} from '../../schemas/giftOrders.js';
import {
  giftInputSchema,
  giftQuerySchema,
  giftSchema,
  giftUpdateSchema,
} from '../../schemas/gifts.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { cancelGiftOrder, fulfilGiftOrder } from '../../services/gifts/giftOrderDecisions.js';
import { listAdminGiftOrders } from '../../services/gifts/giftOrderQueries.js';
import { listGifts } from '../../services/gifts/giftQueries.js';
import { createGift, updateGift } from '../../services/gifts/gifts.js';
import { defineRoute } from '../defineRoute.js';

export const adminGiftRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/gifts',
    operationId: 'adminListGifts',
    summary: 'Search gifts, newest first',
    access: 'admin',
    query: giftQuerySchema,
    response: createPageSchema(giftSchema),
    handler: ({ query }) => listGifts(query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/gifts',
    operationId: 'adminCreateGift',
    summary: 'Create a gift',
    access: 'admin',
    body: giftInputSchema,
    status: 201,
    response: giftSchema,
    handler: ({ context, session, body }) => createGift(context, session.user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/gifts/:id',
    operationId: 'adminUpdateGift',
    summary: 'Edit or deactivate a gift without overwriting concurrent redemptions',
    access: 'admin',
    params: idParamsSchema,
    body: giftUpdateSchema,
    response: giftSchema,
    handler: ({ context, session, params, body }) =>
      updateGift(context, session.user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/gift-orders',
    operationId: 'adminListGiftOrders',
    summary: 'Search gift orders: placed ones oldest first, otherwise newest first',
    access: 'admin',
    query: adminGiftOrderQuerySchema,
    response: createPageSchema(adminGiftOrderSchema),
    handler: ({ query }) => listAdminGiftOrders(query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/gift-orders/:id/fulfil',
    operationId: 'adminFulfilGiftOrder',
    summary: 'Mark a gift order handed',
    access: 'admin',
    params: idParamsSchema,
    response: giftOrderSchema,
    handler: ({ context, session, params }) => fulfilGiftOrder(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/gift-orders/:id/cancel',
    operationId: 'adminCancelGiftOrder',
    summary: 'Cancel a gift order and restore the balance and the stock',
    access: 'admin',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: giftOrderSchema,
    handler: ({ context, session, params, body }) =>
      cancelGiftOrder(context, session.user.id, params.id, body.reason),
  }),
];
