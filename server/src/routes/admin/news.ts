import { idParamsSchema } from '../../schemas/fields.js';
import {
  adminNewsItemSchema,
  adminNewsSummarySchema,
  newsContentSchema,
  newsInputSchema,
  newsQuerySchema,
} from '../../schemas/news.js';
import { createPageSchema } from '../../schemas/pagination.js';
import {
  createNewsItem,
  publishNewsItem,
  unpublishNewsItem,
  updateNewsItem,
} from '../../services/news/newsItems.js';
import { getNewsItem, listNews } from '../../services/news/newsQueries.js';
import { defineRoute } from '../defineRoute.js';

export const adminNewsRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/news',
    operationId: 'adminListNews',
    summary: 'Search news and drafts, newest first',
    access: 'admin',
    query: newsQuerySchema,
    response: createPageSchema(adminNewsSummarySchema),
    handler: ({ query }) => listNews(query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/news/:id',
    operationId: 'adminGetNewsItem',
    summary: 'Get a news item or draft with its Markdown body',
    access: 'admin',
    params: idParamsSchema,
    response: adminNewsItemSchema,
    handler: ({ params }) => getNewsItem(params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/news',
    operationId: 'adminCreateNewsItem',
    summary: 'Publish a news item, or save it unpublished if draft is true',
    access: 'admin',
    body: newsInputSchema,
    status: 201,
    response: adminNewsItemSchema,
    handler: ({ context, session, body }) => createNewsItem(context, session.user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/news/:id',
    operationId: 'adminUpdateNewsItem',
    summary: 'Replace the title, body and image; the publication date stays',
    access: 'admin',
    params: idParamsSchema,
    body: newsContentSchema,
    response: adminNewsItemSchema,
    handler: ({ context, session, params, body }) =>
      updateNewsItem(context, session.user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/news/:id/publish',
    operationId: 'adminPublishNewsItem',
    summary: 'Publish a draft at the current time',
    access: 'admin',
    params: idParamsSchema,
    response: adminNewsItemSchema,
    handler: ({ context, session, params }) => publishNewsItem(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/news/:id/unpublish',
    operationId: 'adminUnpublishNewsItem',
    summary: 'Turn a published news item into a draft',
    access: 'admin',
    params: idParamsSchema,
    response: adminNewsItemSchema,
    handler: ({ context, session, params }) =>
      unpublishNewsItem(context, session.user.id, params.id),
  }),
];
