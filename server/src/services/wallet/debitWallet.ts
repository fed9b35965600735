import { ApiError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addWalletTx } from './ledger.js';
import { getWallet } from './walletQueries.js';

interface Debit {
  userId: string;
  type: 'payout' | 'gift';
  /** Positive. */
  amountUzs: number;
  refId: string;
  title: string;
}

/** Reserves the amount, or throws 422 above the balance. The caller holds the user's row lock. */
export async function debitWallet(context: ServiceContext, debit: Debit): Promise<void> {
  const { availableUzs } = await getWallet(debit.userId);
  if (debit.amountUzs > availableUzs) {
    throw new ApiError(
      'insufficient_balance',
      `amountUzs ${debit.amountUzs} exceeds availableUzs ${availableUzs}`,
    );
  }
  await addWalletTx(context, { ...debit, amountUzs: -debit.amountUzs });
}
