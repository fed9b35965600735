import { BackdatedPromo } from '../../models/BackdatedPromo.js';
import type { Installation } from '../../models/Installation.js';
import type { PromoView } from '../../schemas/promos.js';
import { calculateBonus, findBestPromo } from '../catalogue/bonus.js';

/** Stores the part of the bonus that depends on the phone's clock, since promos can be edited. */
export async function recordBackdatedPromo(
  installation: Installation,
  promos: PromoView[],
): Promise<void> {
  const { id, productId, receivedAt, bonusBase, statusPct, bonusTotal } = installation;
  const promoPct = findBestPromo(promos, productId, receivedAt)?.extraPct ?? 0;
  const extraBonusUzs = bonusTotal - calculateBonus({ bonusBase, statusPct, promoPct });
  if (extraBonusUzs > 0) await BackdatedPromo.create({ installationId: id, extraBonusUzs });
}
