import { GIFT_ORDER_STATE_TONES } from '@mohir-usta/common/labels/wallet';
import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import { Gift } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminGiftOrder } from '@/api/generated/types.gen';
import { ActorCaption } from '@/components/ActorCaption';
import { Badge } from '@/components/Badge';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { AmountCell } from '@/components/table/AmountCell';
import { DataTable, type DataTableProps } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { Thumbnail } from '@/components/Thumbnail';
import { HoldBadge } from '../../payouts/HoldBadge';
import { GiftOrderActions } from './GiftOrderActions';

type GiftOrderTableProps = Pick<DataTableProps<AdminGiftOrder>, 'list' | 'toolbar' | 'urlFilters'>;

function GiftOrderStatus({ order }: { order: AdminGiftOrder }): ReactNode {
  const { t } = useTranslation();
  if (order.holdReason) return <HoldBadge holdReason={order.holdReason} />;
  return (
    <>
      <Badge tone={GIFT_ORDER_STATE_TONES[order.state]}>{t(`giftOrderState.${order.state}`)}</Badge>
      <ActorCaption name={order.decidedByName} time={order.decidedAt} />
      <span className="block max-w-40 text-sm wrap-anywhere xl:max-w-xs">{order.cancelReason}</span>
    </>
  );
}

export function GiftOrderTable({ toolbar, ...tableProps }: GiftOrderTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DataTable
      {...tableProps}
      label={t('gifts.orders.label')}
      emptyState={
        <StateView
          icon={Gift}
          title={t('gifts.orders.empty.title')}
          text={t('gifts.orders.empty.text')}
        />
      }
      toolbar={
        <>
          <SearchFilter label={t('general.searchByNameOrPhone')} />
          {toolbar}
        </>
      }
      columns={[
        {
          header: t('gifts.gift'),
          renderCell: ({ giftName, imageUrl }) => (
            <RecordSummary
              title={giftName}
              leading={<Thumbnail fileUrl={imageUrl} className="size-12 max-xl:hidden" />}
            />
          ),
        },
        {
          header: t('general.installer'),
          renderCell: ({ userId, installerName, installerPhone, regionName }) => (
            <RecordSummary
              title={formatInstallerName(installerName)}
              href={`/installers/${userId}`}
              caption={
                <>
                  <span className="block whitespace-nowrap">{formatPhone(installerPhone)}</span>
                  {regionName}
                </>
              }
            />
          ),
        },
        { header: t('general.state'), renderCell: (order) => <GiftOrderStatus order={order} /> },
        {
          header: t('gifts.cost'),
          isRightAligned: true,
          renderCell: (order) => (
            <AmountCell amountUzs={order.costUzs} createdAt={order.createdAt} />
          ),
        },
        {
          header: t('general.actions'),
          isRightAligned: true,
          renderCell: (order) => order.state === 'placed' && <GiftOrderActions order={order} />,
        },
      ]}
    />
  );
}
