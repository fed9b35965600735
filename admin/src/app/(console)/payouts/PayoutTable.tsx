import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import { ChevronRight, CreditCard, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import type { PayoutFilters } from '@/api/payouts';
import type { PagedQuery } from '@/api/usePagedQuery';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { AmountCell } from '@/components/table/AmountCell';
import { DataTable, type Column } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { PayoutDialog } from './PayoutDialog';
import { PayoutStatus } from './PayoutStatus';

interface PayoutTableProps {
  list: PagedQuery<AdminPayout>;
  urlFilters: PayoutFilters;
  emptyTitle: string;
  toolbar: ReactNode;
  leadingColumns?: Column<AdminPayout>[];
}

function CardCell({ payout: { card, sharedCardAccounts } }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  if (!card) return '—';
  return (
    <span className="flex min-w-34 flex-wrap items-center gap-x-3 gap-y-1 max-xl:max-w-44">
      <RecordSummary
        title={`${t(`cardBrand.${card.brand}`)} ${card.maskedPan}`}
        caption={<span className="line-clamp-1 max-w-44 wrap-anywhere">{card.holderName}</span>}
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
  urlFilters,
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
        urlFilters={urlFilters}
        emptyState={
          <StateView icon={CreditCard} title={emptyTitle} text={t('payouts.emptyQueue.text')} />
        }
        toolbar={
          <>
            <SearchFilter label={t('general.searchByNameOrPhone')} />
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
              <AmountCell amountUzs={amountUzs} createdAt={createdAt} />
            ),
          },
          {
            header: <span className="sr-only">{t('general.actions')}</span>,
            isRightAligned: true,
            renderCell: ({ id }) => (
              <IconButton
                icon={ChevronRight}
                label={t('payouts.open')}
                onClick={() => setOpenPayoutId(id)}
              />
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
