import { formatNumber } from '@mohir-usta/common/amounts';
import { formatAge } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import { CreditCard, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import type { PagedQuery } from '@/api/usePagedQuery';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable, type Column } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { PayoutDialog } from './PayoutDialog';
import { PayoutStatus } from './PayoutStatus';

interface PayoutTableProps {
  list: PagedQuery<AdminPayout>;
  emptyTitle: string;
  toolbar: ReactNode;
  leadingColumns?: Column<AdminPayout>[];
}

function CardCell({ payout: { card, sharedCardAccounts } }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  if (!card) return '—';
  return (
    <span className="flex flex-wrap items-center gap-x-3 gap-y-1">
      <RecordSummary
        title={`${t(`cardBrand.${card.brand}`)} ${card.maskedPan}`}
        caption={card.holderName}
      />
      {sharedCardAccounts.length > 0 && (
        <Badge tone="danger" icon={TriangleAlert}>
          {t('payouts.sharedCard.badge')}
        </Badge>
      )}
    </span>
  );
}

export function PayoutTable({
  list,
  emptyTitle,
  toolbar,
  leadingColumns = [],
}: PayoutTableProps): ReactNode {
  const { t } = useTranslation();
  const [openPayoutId, setOpenPayoutId] = useState<string | null>(null);
  return (
    <>
      <DataTable
        label={t('shell.pages.payouts')}
        list={list}
        emptyState={
          <StateView icon={CreditCard} title={emptyTitle} text={t('payouts.emptyQueue.text')} />
        }
        toolbar={
          <>
            <SearchFilter label={t('installers.search')} />
            {toolbar}
          </>
        }
        columns={[
          ...leadingColumns,
          {
            header: t('general.installer'),
            renderCell: ({ userId, installerName, installerPhone }) => (
              <RecordSummary
                title={formatInstallerName(installerName)}
                href={`/installers/${userId}`}
                caption={formatPhone(installerPhone)}
              />
            ),
          },
          { header: t('payouts.card'), renderCell: (payout) => <CardCell payout={payout} /> },
          { header: t('general.state'), renderCell: (payout) => <PayoutStatus payout={payout} /> },
          {
            header: t('wallet.amount'),
            isRightAligned: true,
            renderCell: ({ amountUzs, createdAt }) => (
              <>
                {formatNumber(amountUzs)}
                <span className="block text-sm font-normal text-text-secondary">
                  {formatAge(createdAt)}
                </span>
              </>
            ),
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: ({ id }) => (
              <Button size="small" variant="outline" onClick={() => setOpenPayoutId(id)}>
                {t('payouts.open')}
              </Button>
            ),
          },
        ]}
      />
      {openPayoutId && (
        <PayoutDialog payoutId={openPayoutId} onClose={() => setOpenPayoutId(null)} />
      )}
    </>
  );
}
