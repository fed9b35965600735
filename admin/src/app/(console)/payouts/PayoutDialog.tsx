import { formatNumber } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayout } from '@/api/payouts';
import { DetailList } from '@/components/DetailList';
import { Dialog } from '@/components/dialogs/Dialog';
import { QueryContent } from '@/components/QueryContent';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { TextLink } from '@/components/TextLink';
import { PayoutActions } from './PayoutActions';
import { PayoutCard } from './PayoutCard';
import { PayoutNotices } from './PayoutNotices';
import { PayoutStatus } from './PayoutStatus';

interface PayoutDialogProps {
  payoutId: string;
  onClose(): void;
}

export function PayoutDialog({ payoutId, onClose }: PayoutDialogProps): ReactNode {
  const { t } = useTranslation();
  const query = usePayout(payoutId);
  return (
    <Dialog width="medium" title={t('payouts.detailTitle')} onClose={onClose}>
      <QueryContent query={query}>
        {(payout) => (
          <div className="flex flex-col gap-3">
            <StaleDataNotice />
            <PayoutCard payout={payout} />
            <PayoutNotices payout={payout} />
            <DetailList
              rows={[
                {
                  label: t('general.installer'),
                  value: (
                    <TextLink href={`/installers/${payout.userId}`}>
                      {formatInstallerName(payout.installerName)}
                    </TextLink>
                  ),
                },
                { label: t('payouts.requestedAt'), value: formatDateTime(payout.createdAt) },
                { label: t('general.state'), value: <PayoutStatus payout={payout} /> },
                { label: t('payouts.bankReference'), value: payout.bankReference },
                { label: t('wallet.amount'), value: formatNumber(payout.amountUzs), isTotal: true },
              ]}
            />
            {payout.state === 'requested' && <PayoutActions payout={payout} />}
          </div>
        )}
      </QueryContent>
    </Dialog>
  );
}
