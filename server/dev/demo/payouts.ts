import { randomUUID } from 'node:crypto';
import type { PayoutState } from '../../src/models/PayoutRequest.js';
import { addCard } from '../../src/services/cards/cards.js';
import { revealPayoutCard } from '../../src/services/payouts/payoutClaims.js';
import { markPayoutPaid, rejectPayout } from '../../src/services/payouts/payoutDecisions.js';
import { requestPayout } from '../../src/services/payouts/requestPayout.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';

const DECISION_DELAY_DAYS = 0.8;

type PayoutRow = [
  installerIndex: number,
  pan: string,
  amountUzs: number,
  ageDays: number,
  outcome: PayoutState | 'claimed',
];

/** Two accounts use this card, which flags their payouts. */
const SHARED_PAN = '8600000000007709';

/** The card numbers are invented. */
const PAYOUT_ROWS: PayoutRow[] = [
  [0, '8600000000004417', 500_000, 55, 'paid'],
  [0, '9860000000002083', 700_000, 16, 'rejected'],
  [0, '8600000000004417', 700_000, 14, 'paid'],
  [0, '8600000000004417', 500_000, 3, 'paid'],
  [0, '8600000000004417', 200_000, 0.1, 'requested'],
  [1, '9860000000005126', 1_200_000, 21, 'paid'],
  [1, '9860000000005126', 850_000, 0.85, 'claimed'],
  [2, '8600000000009031', 400_000, 6, 'paid'],
  [6, SHARED_PAN, 60_000, 1.4, 'requested'],
  [7, '4000000000006645', 600_000, 0.5, 'requested'],
  [9, '5614000000003370', 250_000, 0.25, 'requested'],
  [15, SHARED_PAN, 250_000, 0.7, 'requested'],
];

async function loadPayout(
  { context, adminId, installers }: DemoContext,
  row: PayoutRow,
  index: number,
): Promise<void> {
  const [installerIndex, pan, amountUzs, ageDays, outcome] = row;
  const { id: userId, fullName } = getCyclicItem(installers, installerIndex);
  const requestContext = createPastContext(context, ageDays);
  const card = await addCard(requestContext, userId, { pan, holderName: fullName.toUpperCase() });
  const { id } = await requestPayout(requestContext, userId, {
    clientId: randomUUID(),
    cardId: card.id,
    amountUzs,
  });
  if (outcome === 'requested') return;

  const decisionContext = createPastContext(context, ageDays - DECISION_DELAY_DAYS);
  if (outcome === 'rejected') {
    await rejectPayout(
      decisionContext,
      adminId,
      id,
      'Kartaning amal qilish muddati tugagan. Boshqa kartani tanlang.',
    );
    return;
  }
  await revealPayoutCard(decisionContext, adminId, id);
  if (outcome === 'paid')
    await markPayoutPaid(decisionContext, adminId, id, `TT-${20_481 + index}`);
}

export async function loadPayouts(demo: DemoContext): Promise<void> {
  await Promise.all(PAYOUT_ROWS.map((row, index) => loadPayout(demo, row, index)));
}
