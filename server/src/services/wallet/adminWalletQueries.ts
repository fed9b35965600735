import { selectPage } from '../../database/pagination.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import type { AdminWalletTx, Wallet } from '../../schemas/wallet.js';
import { getInstaller } from '../accounts/installerQueries.js';
import { getWallet, WALLET_TX_COLUMNS } from './walletQueries.js';

export async function getInstallerWallet(userId: string): Promise<Wallet> {
  const installer = await getInstaller(userId);
  return getWallet(installer.id);
}

export async function listInstallerWalletTxs(
  userId: string,
  query: PageQuery,
): Promise<Page<AdminWalletTx>> {
  const installer = await getInstaller(userId);
  return selectPage<AdminWalletTx>(
    {
      select: `SELECT ${WALLET_TX_COLUMNS},
          CASE type
            WHEN 'bonus' THEN (SELECT reject_reason FROM installations i WHERE i.id = ref_id)
            WHEN 'payout' THEN (SELECT reject_reason FROM payout_requests p WHERE p.id = ref_id)
            WHEN 'gift' THEN (SELECT cancel_reason FROM gift_orders o WHERE o.id = ref_id)
            ELSE (SELECT reason FROM adjustments a WHERE a.id = ref_id)
          END AS reason
        FROM wallet_txs`,
      where: 'user_id = $userId',
      parameters: { userId: installer.id },
      sortColumns: ['created_at', 'id'],
      direction: 'DESC',
      getSortTime: (walletTx) => walletTx.createdAt,
    },
    query,
  );
}
