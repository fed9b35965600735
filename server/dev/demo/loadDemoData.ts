import { Server } from 'socket.io';
import { createAdministrator } from '../../src/services/administrators/createAdministrator.js';
import type { ServiceContext } from '../../src/services/ServiceContext.js';
import logins from '../logins.json' with { type: 'json' };
import { loadCatalogue } from './catalogue.js';
import { loadChats } from './chats.js';
import { createPastContext } from './demoContext.js';
import { loadFraudCases } from './fraudCases.js';
import { loadInstallations } from './installations.js';
import { blockInstallers, loadInstallers } from './installers.js';
import { loadNews } from './news.js';
import { loadServiceRequests } from './serviceRequests.js';
import { settleNotifications } from './settleNotifications.js';
import { loadSpending } from './spending.js';

const PROGRAM_AGE_DAYS = 200;

/** Goes through the services, so the ledger, counters and audit log are consistent. */
export async function loadDemoData(
  dependencies: Omit<ServiceContext, 'socketServer'>,
): Promise<void> {
  console.log('Loading demo data');
  console.time('Loaded demo data');
  const context: ServiceContext = { ...dependencies, socketServer: new Server() };
  const launchContext = createPastContext(context, PROGRAM_AGE_DAYS);

  const { id: adminId } = await createAdministrator(launchContext, {
    fullName: 'Madina Yusupova',
    ...logins.admin,
  });
  const products = await loadCatalogue(launchContext, adminId);
  const installers = await loadInstallers(context, adminId);
  const demo = { context, adminId, products, installers };

  await loadInstallations(demo);
  await Promise.all([loadFraudCases(demo), loadSpending(demo), loadNews(demo), loadChats(demo)]);
  await loadServiceRequests(demo);
  await blockInstallers(demo);
  await settleNotifications();
  console.timeEnd('Loaded demo data');
}
