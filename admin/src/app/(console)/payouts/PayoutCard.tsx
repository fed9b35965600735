import { formatCardNumber } from '@mohir-usta/common/cardNumber';
import { Copy, Eye } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentAdministrator } from '@/api/auth';
import type { AdminPayout } from '@/api/generated/types.gen';
import { useRevealPayoutCard } from '@/api/payouts';
import { Button } from '@/components/Button';
import { useToast } from '@/hooks/useToast';

/** Shows the full number only while the current administrator holds the payout's claim. */
export function PayoutCard({ payout }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const administratorId = useCurrentAdministrator().data?.id;
  const reveal = useRevealPayoutCard(payout.id);
  const { card, state, claimedBy, holdReason } = payout;
  if (!card) return null;

  const isOwnClaim = claimedBy === administratorId;
  const canReveal = state === 'requested' && !holdReason && (!claimedBy || isOwnClaim);
  const pan = canReveal && isOwnClaim ? reveal.data?.pan : undefined;

  function copyText(text: string): void {
    navigator.clipboard
      .writeText(text)
      .then(() => showSuccess(t('payouts.cardNumber.copied')), showError);
  }

  return (
    <section
      aria-label={t('payouts.cardNumber.label')}
      className="rounded-2xl bg-linear-to-br from-primary-light to-primary p-5 text-on-primary"
    >
      <div className="flex items-center gap-4">
        <div className="min-w-0 flex-1">
          <p className="text-xs font-semibold tracking-wider text-on-primary-muted uppercase">
            {t(`cardBrand.${card.brand}`)}
          </p>
          <p className="my-1 text-2xl font-extrabold tracking-wide tabular-nums">
            {pan ? formatCardNumber(pan) : `•••• •••• ${card.maskedPan}`}
          </p>
          <p className="wrap-anywhere text-on-primary-muted">{card.holderName}</p>
        </div>
        {pan && (
          <Button variant="accent" icon={Copy} onClick={() => copyText(pan)}>
            {t('payouts.cardNumber.copy')}
          </Button>
        )}
        {canReveal && !pan && (
          <Button
            variant="accent"
            icon={Eye}
            isBusy={reveal.isPending}
            onClick={() => reveal.mutate(undefined, { onError: showError })}
          >
            {t('payouts.cardNumber.reveal')}
          </Button>
        )}
      </div>
      {canReveal && !claimedBy && (
        <p className="mt-3 text-sm text-on-primary-muted">{t('payouts.cardNumber.hint')}</p>
      )}
    </section>
  );
}
