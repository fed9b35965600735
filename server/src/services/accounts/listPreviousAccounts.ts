import { MAX_PAGE_SIZE } from '../../config/limits.js';
import { selectRows } from '../../database/queries.js';
import type { PreviousAccount } from '../../schemas/accountDeletion.js';
import { createKeyedHash } from '../security/keyedHash.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getInstaller } from './installerQueries.js';

/** The deleted accounts that had the installer's phone, newest first. */
export async function listPreviousAccounts(
  context: ServiceContext,
  userId: string,
): Promise<PreviousAccount[]> {
  const { phone } = await getInstaller(userId);
  return selectRows<PreviousAccount>(
    `SELECT u.id, u.confirmed_count AS "confirmedCount", u.deleted_at AS "deletedAt",
       coalesce(-a.amount_uzs, 0) AS "finalBalanceUzs",
       (SELECT action = 'installer.block' FROM audit_entries
        WHERE target_id = u.id AND action IN ('installer.block', 'installer.activate')
        ORDER BY created_at DESC LIMIT 1) IS TRUE AS "wasBlocked"
     FROM users u LEFT JOIN adjustments a ON a.created_by = u.id AND a.kind = 'account_deletion'
     WHERE u.deleted_phone_hash = $phoneHash
     ORDER BY u.deleted_at DESC LIMIT ${MAX_PAGE_SIZE}`,
    { phoneHash: createKeyedHash(context, 'phone', phone) },
  );
}
