import { WalletTx, type WalletTxState } from '../../models/WalletTx.js';
import type { ServiceContext } from '../ServiceContext.js';

type LedgerEntry = Pick<WalletTx, 'userId' | 'type' | 'amountUzs' | 'refId' | 'title'>;

/** The caller holds the user's row lock. An adjustment is confirmed at once; other rows wait. */
export async function addWalletTx(context: ServiceContext, entry: LedgerEntry): Promise<void> {
  const now = context.clock.getTime();
  const isConfirmed = entry.type === 'adjustment';
  await WalletTx.create({
    ...entry,
    state: isConfirmed ? 'confirmed' : 'pending',
    confirmedAt: isConfirmed ? now : null,
    createdAt: now,
  });
}

/** Moves the pending row of `refId` to its final state. The caller holds the user's row lock. */
export async function settleWalletTx(
  context: ServiceContext,
  refId: string,
  state: Exclude<WalletTxState, 'pending'>,
): Promise<void> {
  const now = context.clock.getTime();
  const [rowCount] = await WalletTx.update(
    state === 'cancelled' ? { state, cancelledAt: now } : { state, confirmedAt: now },
    { where: { refId, state: 'pending' } },
  );
  if (rowCount !== 1)
    throw new Error(`refId ${refId} has ${rowCount} pending WalletTx rows, expected 1`);
}
