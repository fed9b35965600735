import { MIN_PAYOUT_UZS } from '../../config/limits.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Card } from '../../models/Card.js';
import { PayoutRequest } from '../../models/PayoutRequest.js';
import type { PayoutInput, PayoutView } from '../../schemas/payouts.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import { CARD_BRAND_NAMES } from '../cards/cardBrands.js';
import { assertSameRequest } from '../idempotency/assertSameRequest.js';
import type { ServiceContext } from '../ServiceContext.js';
import { debitWallet } from '../wallet/debitWallet.js';
import { getPayout } from './payoutQueries.js';

export function requestPayout(
  context: ServiceContext,
  userId: string,
  { clientId, cardId, amountUzs }: PayoutInput,
): Promise<PayoutView> {
  return runInTransaction(async () => {
    await lockActiveInstaller(userId);
    const original = await PayoutRequest.findOne({ where: { userId, clientId } });
    if (original) {
      assertSameRequest(original, { cardId, amountUzs });
      return getPayout(userId, original.id);
    }

    if (amountUzs < MIN_PAYOUT_UZS) {
      throw new ApiError(
        'payout_below_minimum',
        `amountUzs ${amountUzs} is below the minimum of ${MIN_PAYOUT_UZS}`,
      );
    }
    const card = requireRecord(
      await Card.findOne({ where: { id: cardId, userId, removedAt: null } }),
      'Card',
      cardId,
    );
    const payout = await PayoutRequest.create({
      clientId,
      userId,
      cardId,
      amountUzs,
      state: 'requested',
      createdAt: context.clock.getTime(),
    });
    await debitWallet(context, {
      userId,
      type: 'payout',
      amountUzs,
      refId: payout.id,
      title: `${CARD_BRAND_NAMES[card.brand]} ${card.maskedPan}`,
    });
    return { ...payout.get(), cardId, card };
  });
}
