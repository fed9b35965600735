import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import { API_BASE_PATH } from '../src/config/appConfig.js';
import type { ServiceContext } from '../src/services/ServiceContext.js';
import { normalizePhone } from '../src/text/phone.js';
import type { FakePushGateway } from './FakePushGateway.js';
import type { FakeSmsGateway } from './FakeSmsGateway.js';

interface Fakes {
  smsGateway: FakeSmsGateway;
  pushGateway: FakePushGateway;
}

/** Wraps the application with the routes that expose what the fakes recorded. */
export function createDevApp(context: ServiceContext, fakes: Fakes): Express {
  const devRouter = express.Router();
  devRouter.get('/sms-messages', (request, response) => {
    const { phone } = request.query;
    const { messages } = fakes.smsGateway;
    response.json(
      typeof phone === 'string'
        ? messages.filter((message) => message.phone === normalizePhone(phone))
        : messages,
    );
  });
  devRouter.get('/push-messages', (_request, response) => {
    response.json(fakes.pushGateway.messages);
  });

  const app = express();
  // The app's browser preview is served from Expo's origin; a phone sends no Origin header.
  app.use(cors({ maxAge: 600 }));
  app.use(['/dev', `${API_BASE_PATH}/dev`], devRouter);
  app.use(createApp(context));
  return app;
}
