import { formatSignedNumber } from '@mohir-usta/common/amounts';
import type { Tone } from '@mohir-usta/common/colors';
import { formatDateTime } from '@mohir-usta/common/dates';
import { Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminWalletTx, WalletTxState } from '@/api/generated/types.gen';
import { useWalletTxs } from '@/api/wallets';
import { Badge } from '@/components/Badge';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';

const STATE_TONES: Record<WalletTxState, Tone> = {
  pending: 'pending',
  confirmed: 'success',
  paid: 'info',
  cancelled: 'danger',
};

function getAmountClasses({ state, amountUzs }: AdminWalletTx): string | undefined {
  if (state === 'cancelled') return 'text-text-secondary line-through';
  return state === 'confirmed' && amountUzs > 0 ? 'text-success' : undefined;
}

export function WalletHistory({ installerId }: { installerId: string }): ReactNode {
  const { t } = useTranslation();
  const list = useWalletTxs(installerId);
  return (
    <DataTable
      label={t('wallet.history')}
      list={list}
      emptyState={
        <StateView icon={Wallet} title={t('wallet.empty.title')} text={t('wallet.empty.text')} />
      }
      columns={[
        {
          header: t('wallet.operation'),
          renderCell: ({ title, type, refId }) => (
            <RecordSummary
              title={title}
              href={type === 'bonus' ? `/installations/${refId}` : undefined}
              caption={t(`walletTxType.${type}`)}
            />
          ),
        },
        { header: t('wallet.time'), renderCell: (walletTx) => formatDateTime(walletTx.createdAt) },
        {
          header: t('general.state'),
          renderCell: ({ type, state, reason }) => (
            <>
              <Badge tone={STATE_TONES[state]}>{t(`walletTxState.${type}.${state}`)}</Badge>
              {reason && (
                <p className="mt-0.5 max-w-64 text-sm wrap-anywhere text-text-secondary">
                  {reason}
                </p>
              )}
            </>
          ),
        },
        {
          header: t('wallet.amount'),
          isRightAligned: true,
          renderCell: (walletTx) => (
            <span className={getAmountClasses(walletTx)}>
              {formatSignedNumber(walletTx.amountUzs)}
            </span>
          ),
        },
      ]}
    />
  );
}
