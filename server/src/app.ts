import express, { type Express } from 'express';
import helmet from 'helmet';
import { API_BASE_PATH } from './config/appConfig.js';
import { MAX_JSON_BODY_BYTES } from './config/limits.js';
import { ApiError } from './errors/ApiError.js';
import { createRequestLogger } from './middleware/createRequestLogger.js';
import { handleError } from './middleware/handleError.js';
import { API_ROUTES } from './routes/apiRoutes.js';
import type { ServiceContext } from './services/ServiceContext.js';

export function createApp(context: ServiceContext): Express {
  const app = express();
  app.set('trust proxy', context.config.proxyHopCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  for (const route of API_ROUTES) {
    app[route.method](API_BASE_PATH + route.path, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }

  app.use((request) => {
    throw new ApiError('not_found', `Route ${request.method} ${request.path} does not exist`);
  });
  app.use(handleError);
  return app;
}
