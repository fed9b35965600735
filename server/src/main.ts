import { createApp } from './app.js';
import { runEntryPoint } from './cli/runEntryPoint.js';
import { createLogger } from './config/createLogger.js';
import { parseEnvironment, productionEnvironmentSchema } from './config/environment.js';
import { PRODUCTION_RATE_LIMITS, SMS_RESEND_INTERVAL_SECONDS } from './config/rateLimits.js';
import { connectDatabase } from './database/sequelize.js';
import { DirectoryFileStorage } from './gateways/DirectoryFileStorage.js';
import { GorushPushGateway } from './gateways/GorushPushGateway.js';
import { KannelSmsGateway } from './gateways/KannelSmsGateway.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { startServer } from './startServer.js';
import { stopOnSignal } from './stopOnSignal.js';
import { systemClock } from './time/Clock.js';

await runEntryPoint(async () => {
  const environment = parseEnvironment(productionEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  await connectDatabase(environment.DATABASE_URL);

  const server = await startServer({
    port: environment.PORT,
    databaseUrl: environment.DATABASE_URL,
    createApp,
    dependencies: {
      config: {
        hashKey: environment.HASH_KEY,
        cardEncryptionKey: environment.CARD_ENCRYPTION_KEY,
        proxyHopCount: environment.PROXY_HOP_COUNT,
        isCookieSecure: true,
        smsResendIntervalSeconds: SMS_RESEND_INTERVAL_SECONDS,
        rateLimits: PRODUCTION_RATE_LIMITS,
      },
      clock: systemClock,
      logger,
      fileStorage: new DirectoryFileStorage(environment.UPLOAD_DIRECTORY),
      smsGateway: new KannelSmsGateway({
        baseUrl: environment.KANNEL_URL,
        username: environment.KANNEL_USERNAME,
        password: environment.KANNEL_PASSWORD,
        sender: environment.KANNEL_SENDER,
      }),
      pushGateway: environment.GORUSH_URL
        ? new GorushPushGateway({
            baseUrl: environment.GORUSH_URL,
            bearerToken: environment.GORUSH_BEARER_TOKEN,
            iosBundleId: environment.IOS_BUNDLE_ID,
          })
        : null,
    },
  });
  stopOnSignal(server, await startJobRunner(server.context, environment.DATABASE_URL));
  logger.info({ port: server.port }, 'Server is listening');
});
