import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { API_BASE_PATH } from '../src/config/appConfig.js';
import { SESSION_COOKIE_NAME } from '../src/middleware/authenticateRequest.js';
import { API_ROUTES } from '../src/routes/apiRoutes.js';
import type { RouteContract } from '../src/routes/defineRoute.js';
import { downloadSchema, errorResponseSchema, noContentSchema } from '../src/schemas/responses.js';
import { CHAT_EVENT_SCHEMAS } from '../src/sockets/chatEvents.js';
import { NOTIFICATION_EVENT_SCHEMAS } from '../src/sockets/notificationEvents.js';

const SECURITY_BY_ACCESS: Record<RouteContract['access'], RouteConfig['security']> = {
  public: [],
  session: [{ bearerToken: [] }, { sessionCookie: [] }],
  installer: [{ bearerToken: [] }],
  activeInstaller: [{ bearerToken: [] }],
  admin: [{ sessionCookie: [] }],
};

function describeSuccess({ response, status = 200 }: RouteContract): RouteConfig['responses'] {
  if (response === noContentSchema) return { 204: { description: 'No content' } };
  if (response === downloadSchema) {
    const schema = { type: 'string', format: 'binary' } as const;
    return { 200: { description: 'File', content: { 'application/octet-stream': { schema } } } };
  }
  return {
    [status]: { description: 'Success', content: { 'application/json': { schema: response } } },
  };
}

function describeRoute(route: RouteContract): RouteConfig {
  const mediaType = route.multipart ? 'multipart/form-data' : 'application/json';
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    tags: [route.path.startsWith('/admin/') ? 'admin' : 'app'],
    security: SECURITY_BY_ACCESS[route.access],
    'x-access': route.access,
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: { [mediaType]: { schema: route.body } } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
registry.registerComponent('securitySchemes', 'sessionCookie', {
  type: 'apiKey',
  in: 'cookie',
  name: SESSION_COOKIE_NAME,
});
for (const route of API_ROUTES) registry.registerPath(describeRoute(route));

const document = new OpenApiGeneratorV31([
  ...registry.definitions,
  ...CHAT_EVENT_SCHEMAS,
  ...NOTIFICATION_EVENT_SCHEMAS,
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Mohir Usta API', version: '1.0.0' },
  servers: [{ url: API_BASE_PATH }],
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
