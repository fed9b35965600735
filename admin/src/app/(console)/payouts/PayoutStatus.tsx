import { PAYOUT_STATE_TONES } from '@mohir-usta/common/labels/wallet';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import { ActorCaption } from '@/components/ActorCaption';
import { Badge } from '@/components/Badge';
import { HoldBadge } from './HoldBadge';

export function PayoutStatus({ payout }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  const { state, claimedBy, holdReason } = payout;

  if (state === 'requested' && claimedBy) {
    return (
      <>
        <Badge tone="info" icon={Lock}>
          {t('payouts.claim.other')}
        </Badge>
        <ActorCaption name={payout.claimedByName} time={payout.claimedAt} />
      </>
    );
  }
  if (holdReason) return <HoldBadge holdReason={holdReason} />;
  return (
    <>
      <Badge tone={PAYOUT_STATE_TONES[state]}>{t(`payoutState.${state}`)}</Badge>
      <ActorCaption name={payout.decidedByName} time={payout.decidedAt} />
    </>
  );
}
