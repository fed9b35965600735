import { createPageSchema, createSinglePage } from '../schemas/pagination.js';
import { regionSchema } from '../schemas/users.js';
import { listRegions } from '../services/accounts/regions.js';
import { defineRoute } from './defineRoute.js';

export const regionRoutes = [
  defineRoute({
    method: 'get',
    path: '/regions',
    operationId: 'listRegions',
    summary: 'List the regions',
    access: 'public',
    response: createPageSchema(regionSchema),
    handler: async () => createSinglePage(await listRegions()),
  }),
];
