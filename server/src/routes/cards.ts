import { cardInputSchema, cardSchema } from '../schemas/cards.js';
import { idParamsSchema } from '../schemas/fields.js';
import { createPageSchema, createSinglePage } from '../schemas/pagination.js';
import { noContentSchema } from '../schemas/responses.js';
import { addCard, listCards, removeCard } from '../services/cards/cards.js';
import { defineRoute } from './defineRoute.js';

export const cardRoutes = [
  defineRoute({
    method: 'get',
    path: '/cards',
    operationId: 'listCards',
    summary: 'List the saved cards, newest first',
    access: 'activeInstaller',
    response: createPageSchema(cardSchema),
    handler: async ({ session }) => createSinglePage(await listCards(session.user.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/cards',
    operationId: 'addCard',
    summary: 'Save a card for payouts',
    access: 'activeInstaller',
    body: cardInputSchema,
    status: 201,
    response: cardSchema,
    handler: ({ context, session, body }) => addCard(context, session.user.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/cards/:id',
    operationId: 'removeCard',
    summary: 'Remove a saved card; its payouts keep it',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: noContentSchema,
    handler: ({ context, session, params }) => removeCard(context, session.user.id, params.id),
  }),
];
