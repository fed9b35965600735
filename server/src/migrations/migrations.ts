import { accountsSql } from './001-accounts.js';
import { catalogueSql } from './002-catalogue.js';
import { installationsSql } from './003-installations.js';
import { ledgerSql } from './004-ledger.js';
import { notificationsSql } from './005-notifications.js';
import { spendingSql } from './006-spending.js';
import { serviceRequestsSql } from './007-service-requests.js';
import { newsSql } from './008-news.js';
import { chatSql } from './009-chat.js';
import { fraudFlagsSql } from './010-fraud-flags.js';
import { reportingSql } from './011-reporting.js';

/** Applied in this order. A released migration never changes; append a new one instead. */
export const MIGRATIONS = [
  { name: '001-accounts', sql: accountsSql },
  { name: '002-catalogue', sql: catalogueSql },
  { name: '003-installations', sql: installationsSql },
  { name: '004-ledger', sql: ledgerSql },
  { name: '005-notifications', sql: notificationsSql },
  { name: '006-spending', sql: spendingSql },
  { name: '007-service-requests', sql: serviceRequestsSql },
  { name: '008-news', sql: newsSql },
  { name: '009-chat', sql: chatSql },
  { name: '010-fraud-flags', sql: fraudFlagsSql },
  { name: '011-reporting', sql: reportingSql },
];
