import { AVAILABLE_BALANCE_EXPRESSION } from './walletQueries.js';

/** Why the installer in the `users` row aliased `u` should receive nothing now, or NULL. */
export const HOLD_REASON_EXPRESSION = `CASE
  WHEN u.account_state = 'blocked' THEN 'installer_blocked'
  WHEN (SELECT ${AVAILABLE_BALANCE_EXPRESSION} FROM wallet_txs WHERE user_id = u.id) < 0
    THEN 'negative_balance'
  END`;
