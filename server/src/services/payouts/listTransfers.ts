import { selectRows } from '../../database/queries.js';
import type { Card } from '../../models/Card.js';
import { decryptPan } from '../cards/panEncryption.js';
import type { ServiceContext } from '../ServiceContext.js';

/** What the bank needs to pay one payout. */
export interface Transfer {
  payoutId: string;
  pan: string;
  holderName: string;
  amountUzs: number;
  installerName: string;
  installerPhone: string;
  createdAt: Date;
}

type TransferRow = Omit<Transfer, 'pan'> & Pick<Card, 'userId' | 'encryptedPan'>;

/** The only reader of full card numbers. Claim the payouts before a number leaves the server. */
export async function listTransfers(
  context: ServiceContext,
  payoutIds: string[],
): Promise<Transfer[]> {
  const rows = await selectRows<TransferRow>(
    `SELECT p.id AS "payoutId", p.user_id AS "userId", c.encrypted_pan AS "encryptedPan",
       c.holder_name AS "holderName", p.amount_uzs AS "amountUzs", u.full_name AS "installerName",
       u.phone AS "installerPhone", p.created_at AS "createdAt"
     FROM payout_requests p JOIN cards c ON c.id = p.card_id JOIN users u ON u.id = p.user_id
     WHERE p.id = ANY($payoutIds::uuid[]) ORDER BY p.created_at, p.id`,
    { payoutIds },
  );
  return rows.map((row) => ({ ...row, pan: decryptPan(context, row) }));
}
