import { Check, Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { ExportDialog } from './ExportDialog';
import { MarkPaidDialog } from './MarkPaidDialog';
import { summarizePayouts } from './summarizePayouts';

/** Holds the selection as it was at opening, so a refetch cannot change what is confirmed. */
interface BatchDialog {
  type: 'export' | 'markPaid';
  payouts: AdminPayout[];
}

export function BatchActions({ payouts }: { payouts: AdminPayout[] }): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<BatchDialog | null>(null);
  return (
    <div className="ml-auto flex items-center gap-3">
      <p
        aria-live="polite"
        className={payouts.length > 0 ? 'font-semibold' : 'text-sm text-text-secondary'}
      >
        {payouts.length > 0 ? summarizePayouts(payouts, t) : t('payouts.selection.hint')}
      </p>
      <Button
        variant="outline"
        icon={Download}
        disabled={payouts.length === 0}
        onClick={() => setDialog({ type: 'export', payouts })}
      >
        {t('payouts.export.action')}
      </Button>
      <Button
        variant="accent"
        icon={Check}
        disabled={payouts.length === 0}
        onClick={() => setDialog({ type: 'markPaid', payouts })}
      >
        {t('payouts.markPaid.action')}
      </Button>
      {dialog?.type === 'export' && (
        <ExportDialog payouts={dialog.payouts} onClose={() => setDialog(null)} />
      )}
      {dialog?.type === 'markPaid' && (
        <MarkPaidDialog payouts={dialog.payouts} onClose={() => setDialog(null)} />
      )}
    </div>
  );
}
