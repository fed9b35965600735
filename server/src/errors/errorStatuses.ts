import { ACCOUNT_ERROR_STATUSES } from './statuses/accounts.js';
import { ADMINISTRATOR_ERROR_STATUSES } from './statuses/administrators.js';
import { GENERAL_ERROR_STATUSES } from './statuses/general.js';
import { INSTALLATION_ERROR_STATUSES } from './statuses/installations.js';
import { SERVICE_REQUEST_ERROR_STATUSES } from './statuses/serviceRequests.js';
import { SPENDING_ERROR_STATUSES } from './statuses/spending.js';

/** HTTP status by error code. */
export const ERROR_STATUSES = {
  ...GENERAL_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...ADMINISTRATOR_ERROR_STATUSES,
  ...INSTALLATION_ERROR_STATUSES,
  ...SPENDING_ERROR_STATUSES,
  ...SERVICE_REQUEST_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;
