import { Card } from '../../models/Card.js';
import { WalletTx } from '../../models/WalletTx.js';
import { CARD_BRAND_NAMES } from './cardBrands.js';

/**
 * Erases all card data of an account, including the last digits in its ledger titles. Its payouts
 * stay, with a null `cardId`. The caller holds the user's row lock and has checked that no payout
 * is in the `requested` state.
 */
export async function eraseCards(userId: string): Promise<void> {
  await Card.destroy({ where: { userId } });
  await WalletTx.update({ title: CARD_BRAND_NAMES.other }, { where: { userId, type: 'payout' } });
}
