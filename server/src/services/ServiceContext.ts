import type { Logger } from 'pino';
import type { AppConfig } from '../config/appConfig.js';
import type { FileStorage } from '../gateways/FileStorage.js';
import type { PushGateway } from '../gateways/PushGateway.js';
import type { SmsGateway } from '../gateways/SmsGateway.js';
import type { SocketServer } from '../sockets/socketTypes.js';
import type { Clock } from '../time/Clock.js';

/** The dependencies that an entry point passes to the application. */
export interface ServiceContext {
  config: AppConfig;
  clock: Clock;
  logger: Logger;
  fileStorage: FileStorage;
  smsGateway: SmsGateway;
  /** Null without a relay; an open app still receives notifications over its socket. */
  pushGateway: PushGateway | null;
  socketServer: SocketServer;
}
