import { accountDeletionRoutes } from './accountDeletion.js';
import { adminAdministratorRoutes } from './admin/administrators.js';
import { adminAuditEntryRoutes } from './admin/auditEntries.js';
import { adminAuthRoutes } from './admin/auth.js';
import { adminChatRoutes } from './admin/chat.js';
import { adminDashboardRoutes } from './admin/dashboard.js';
import { adminExportRoutes } from './admin/exports.js';
import { adminFactorySerialRoutes } from './admin/factorySerials.js';
import { adminFileRoutes } from './admin/files.js';
import { adminGiftRoutes } from './admin/gifts.js';
import { adminInstallationRoutes } from './admin/installations.js';
import { adminNewsRoutes } from './admin/news.js';
import { adminPayoutRoutes } from './admin/payouts.js';
import { adminProductRoutes } from './admin/products.js';
import { adminPromoRoutes } from './admin/promos.js';
import { adminServiceRequestRoutes } from './admin/serviceRequests.js';
import { adminStatementRoutes } from './admin/statements.js';
import { adminStatusRuleRoutes } from './admin/statusRules.js';
import { adminUserRoutes } from './admin/users.js';
import { adminWalletRoutes } from './admin/wallets.js';
import { authRoutes } from './auth.js';
import { cardRoutes } from './cards.js';
import { catalogueRoutes } from './catalogue.js';
import { chatRoutes } from './chat.js';
import type { Route } from './defineRoute.js';
import { fileRoutes } from './files.js';
import { giftRoutes } from './gifts.js';
import { healthRoutes } from './health.js';
import { installationRoutes } from './installations.js';
import { leaderboardRoutes } from './leaderboard.js';
import { meRoutes } from './me.js';
import { newsRoutes } from './news.js';
import { notificationRoutes } from './notifications.js';
import { payoutRoutes } from './payouts.js';
import { regionRoutes } from './regions.js';
import { reportRoutes } from './reports.js';
import { serviceRequestRoutes } from './serviceRequests.js';
import { walletRoutes } from './wallet.js';

/** Express matches in this order, so a literal path precedes an `:id` path with the same prefix. */
export const API_ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...accountDeletionRoutes,
  ...regionRoutes,
  ...catalogueRoutes,
  ...installationRoutes,
  ...walletRoutes,
  ...fileRoutes,
  ...cardRoutes,
  ...payoutRoutes,
  ...giftRoutes,
  ...serviceRequestRoutes,
  ...notificationRoutes,
  ...leaderboardRoutes,
  ...reportRoutes,
  ...newsRoutes,
  ...chatRoutes,
  ...adminAuthRoutes,
  ...adminUserRoutes,
  ...adminExportRoutes,
  ...adminInstallationRoutes,
  ...adminProductRoutes,
  ...adminPromoRoutes,
  ...adminStatusRuleRoutes,
  ...adminFileRoutes,
  ...adminDashboardRoutes,
  ...adminWalletRoutes,
  ...adminPayoutRoutes,
  ...adminGiftRoutes,
  ...adminServiceRequestRoutes,
  ...adminNewsRoutes,
  ...adminChatRoutes,
  ...adminFactorySerialRoutes,
  ...adminStatementRoutes,
  ...adminAuditEntryRoutes,
  ...adminAdministratorRoutes,
];
