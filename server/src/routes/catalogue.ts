import { createPageSchema, createSinglePage } from '../schemas/pagination.js';
import { catalogueProductSchema } from '../schemas/products.js';
import { promoSchema } from '../schemas/promos.js';
import { statusRuleSchema } from '../schemas/statusRules.js';
import { listCatalogue } from '../services/catalogue/listCatalogue.js';
import { listActivePromos } from '../services/catalogue/promoQueries.js';
import { listStatusRules } from '../services/catalogue/statusRules.js';
import { defineRoute } from './defineRoute.js';

export const catalogueRoutes = [
  defineRoute({
    method: 'get',
    path: '/status-rules',
    operationId: 'listStatusRules',
    summary: 'List the status levels in ascending order',
    access: 'public',
    response: createPageSchema(statusRuleSchema),
    handler: async () => createSinglePage(await listStatusRules()),
  }),
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'List the active products with their bonuses',
    access: 'activeInstaller',
    response: createPageSchema(catalogueProductSchema),
    handler: async ({ context, session }) =>
      createSinglePage(await listCatalogue(context, session.user.statusLevel)),
  }),
  defineRoute({
    method: 'get',
    path: '/promos',
    operationId: 'listPromos',
    summary: 'List the active promos, highest first',
    access: 'activeInstaller',
    response: createPageSchema(promoSchema),
    handler: async ({ context }) => createSinglePage(await listActivePromos(context)),
  }),
];
