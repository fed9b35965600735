import { formatUzs } from '@mohir-usta/common/amounts';
import { Check, LockOpen, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import { useRejectPayout, useReleasePayoutClaim } from '@/api/payouts';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ReasonDialog } from '@/components/dialogs/ReasonDialog';
import { MarkPaidDialog } from './MarkPaidDialog';

export function PayoutActions({ payout }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  const rejection = useRejectPayout(payout.id);
  const release = useReleasePayoutClaim(payout.id);
  const [openDialog, setOpenDialog] = useState<'markPaid' | 'reject' | 'release' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <div className="mt-2 flex justify-end gap-3">
      {payout.claimedBy ? (
        <Button variant="outline" icon={LockOpen} onClick={() => setOpenDialog('release')}>
          {t('payouts.release.action')}
        </Button>
      ) : (
        <Button variant="dangerOutline" icon={X} onClick={() => setOpenDialog('reject')}>
          {t('payouts.reject.action')}
        </Button>
      )}
      <Button
        icon={Check}
        disabled={!payout.claimedBy && payout.holdReason !== null}
        onClick={() => setOpenDialog('markPaid')}
      >
        {t('payouts.markPaid.action')}
      </Button>

      {openDialog === 'markPaid' && <MarkPaidDialog payouts={[payout]} onClose={closeDialog} />}
      {openDialog === 'reject' && (
        <ReasonDialog
          title={t('payouts.reject.title')}
          text={t('payouts.reject.text', { amount: formatUzs(payout.amountUzs) })}
          submitLabel={t('payouts.reject.action')}
          successText={t('payouts.reject.done')}
          onSubmit={rejection.mutateAsync}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'release' && (
        <ConfirmDialog
          isDestructive
          title={t('payouts.release.action')}
          text={t('payouts.release.text')}
          submitLabel={t('payouts.release.submit')}
          successText={t('payouts.release.done')}
          onSubmit={release.mutateAsync}
          onClose={closeDialog}
        />
      )}
    </div>
  );
}
