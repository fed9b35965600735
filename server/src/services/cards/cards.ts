import { MAX_SAVED_CARD_COUNT } from '../../config/limits.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { Card } from '../../models/Card.js';
import type { CardInput } from '../../schemas/cards.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import { createKeyedHash } from '../security/keyedHash.js';
import type { ServiceContext } from '../ServiceContext.js';
import { detectCardBrand } from './cardBrands.js';
import { encryptPan } from './panEncryption.js';

export function listCards(userId: string): Promise<Card[]> {
  return Card.findAll({ where: { userId, removedAt: null }, order: [['createdAt', 'DESC']] });
}

/** Repeating a request returns the card that it saved. */
export function addCard(
  context: ServiceContext,
  userId: string,
  { pan, holderName }: CardInput,
): Promise<Card> {
  const panHash = createKeyedHash(context, 'card', pan);

  return runInTransaction(async () => {
    await lockActiveInstaller(userId);
    const savedCards = await listCards(userId);
    const equalCard = savedCards.find((card) => card.panHash === panHash);
    if (equalCard?.holderName === holderName) return equalCard;
    if (equalCard) {
      throw new ApiError('card_already_saved', 'pan is already saved with another holderName');
    }
    if (savedCards.length >= MAX_SAVED_CARD_COUNT) {
      throw new ApiError(
        'card_limit_reached',
        `An account holds at most ${MAX_SAVED_CARD_COUNT} cards`,
      );
    }
    return Card.create({
      userId,
      brand: detectCardBrand(pan),
      maskedPan: `•••• ${pan.slice(-4)}`,
      encryptedPan: encryptPan(context, userId, pan),
      panHash,
      holderName,
      createdAt: context.clock.getTime(),
    });
  });
}

/** The row stays for the payouts that reference it. Repeating the removal succeeds. */
export async function removeCard(
  context: ServiceContext,
  userId: string,
  cardId: string,
): Promise<void> {
  const card = requireRecord(await Card.findOne({ where: { id: cardId, userId } }), 'Card', cardId);
  if (!card.removedAt) await card.update({ removedAt: context.clock.getTime() });
}
