import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import { useExportPayouts } from '@/api/payouts';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { summarizePayouts } from './summarizePayouts';

interface ExportDialogProps {
  payouts: AdminPayout[];
  onClose(): void;
}

export function ExportDialog({ payouts, onClose }: ExportDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: exportPayouts } = useExportPayouts(payouts.map(({ id }) => id));
  const claimedCount = payouts.filter((payout) => payout.claimedBy).length;
  const flaggedCount = payouts.filter((payout) => payout.sharedCardAccounts.length > 0).length;
  return (
    <ConfirmDialog
      title={t('payouts.export.title')}
      text={t('payouts.export.text', { summary: summarizePayouts(payouts, t) })}
      submitLabel={t('payouts.export.submit')}
      successText={t('payouts.export.done')}
      onSubmit={exportPayouts}
      onClose={onClose}
    >
      {claimedCount > 0 && (
        <Notice tone="pending">{t('payouts.export.repeated', { count: claimedCount })}</Notice>
      )}
      {flaggedCount > 0 && (
        <Notice tone="danger">{t('payouts.export.flagged', { count: flaggedCount })}</Notice>
      )}
    </ConfirmDialog>
  );
}
