import { idParamsSchema } from '../schemas/fields.js';
import { giftOrderInputSchema, giftOrderSchema } from '../schemas/giftOrders.js';
import { giftSchema } from '../schemas/gifts.js';
import { createPageSchema, createSinglePage, pageQuerySchema } from '../schemas/pagination.js';
import { getGiftOrder, listGiftOrders } from '../services/gifts/giftOrderQueries.js';
import { listActiveGifts } from '../services/gifts/giftQueries.js';
import { redeemGift } from '../services/gifts/redeemGift.js';
import { defineRoute } from './defineRoute.js';

export const giftRoutes = [
  defineRoute({
    method: 'get',
    path: '/gifts',
    operationId: 'listGifts',
    summary: 'List the active gifts',
    access: 'activeInstaller',
    response: createPageSchema(giftSchema),
    handler: async () => createSinglePage(await listActiveGifts()),
  }),
  defineRoute({
    method: 'post',
    path: '/gift-orders',
    operationId: 'redeemGift',
    summary: 'Redeem a gift: reserve its cost and one unit of stock',
    access: 'activeInstaller',
    body: giftOrderInputSchema,
    status: 201,
    response: giftOrderSchema,
    handler: ({ context, session, body }) => redeemGift(context, session.user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/gift-orders',
    operationId: 'listGiftOrders',
    summary: 'List the gift orders, newest first',
    access: 'activeInstaller',
    query: pageQuerySchema,
    response: createPageSchema(giftOrderSchema),
    handler: ({ session, query }) => listGiftOrders(session.user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/gift-orders/:id',
    operationId: 'getGiftOrder',
    summary: 'Get a gift order',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: giftOrderSchema,
    handler: ({ session, params }) => getGiftOrder(session.user.id, params.id),
  }),
];
