import { formatSignedNumber } from '@mohir-usta/common/amounts';
import { formatDateTime, formatMonth } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { clsx } from 'clsx';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement } from '@/api/generated/types.gen';
import { useLedgerMovements } from '@/api/statements';
import { Dialog } from '@/components/dialogs/Dialog';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { StatementSummary } from './StatementSummary';

interface StatementDialogProps {
  statement: Statement;
  month: string;
  onClose(): void;
}

export function StatementDialog({ statement, month, onClose }: StatementDialogProps): ReactNode {
  const { t } = useTranslation();
  const list = useLedgerMovements(statement.id, month);
  return (
    <Dialog
      width="wide"
      title={formatInstallerName(statement.fullName)}
      text={`${formatMonth(month)} · ${statement.regionName}`}
      onClose={onClose}
    >
      <div className="flex flex-col gap-4">
        <StatementSummary amounts={statement} />
        <DataTable
          label={t('statements.movements.title')}
          list={list}
          emptyState={
            <StateView
              icon={ReceiptText}
              title={t('statements.empty.title')}
              text={t('statements.movements.emptyText')}
            />
          }
          columns={[
            {
              header: t('statements.movements.operation'),
              renderCell: ({ kind, title }) => (
                <RecordSummary title={t(`statements.movements.kinds.${kind}`)} caption={title} />
              ),
            },
            {
              header: t('statements.movements.effectiveAt'),
              renderCell: ({ effectiveAt }) => formatDateTime(effectiveAt),
            },
            {
              header: t('statements.movements.amount'),
              isRightAligned: true,
              renderCell: ({ amountUzs }) => (
                <span className={clsx(amountUzs > 0 && 'text-success')}>
                  {formatSignedNumber(amountUzs)}
                </span>
              ),
            },
          ]}
        />
      </div>
    </Dialog>
  );
}
