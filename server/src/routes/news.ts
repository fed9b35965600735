import { idParamsSchema } from '../schemas/fields.js';
import { newsItemSchema, newsSummarySchema } from '../schemas/news.js';
import { createPageSchema, pageQuerySchema } from '../schemas/pagination.js';
import { getPublishedNewsItem, listPublishedNews } from '../services/news/newsQueries.js';
import { defineRoute } from './defineRoute.js';

export const newsRoutes = [
  defineRoute({
    method: 'get',
    path: '/news',
    operationId: 'listNews',
    summary: 'List the published news without their bodies, newest first',
    access: 'activeInstaller',
    query: pageQuerySchema,
    response: createPageSchema(newsSummarySchema),
    handler: ({ query }) => listPublishedNews(query),
  }),
  defineRoute({
    method: 'get',
    path: '/news/:id',
    operationId: 'getNewsItem',
    summary: 'Get a published news item with its Markdown body',
    access: 'activeInstaller',
    params: idParamsSchema,
    response: newsItemSchema,
    handler: ({ params }) => getPublishedNewsItem(params.id),
  }),
];
