import { formatDateTime } from '@mohir-usta/common/dates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout } from '../../api/generated/types.gen';
import { usePayout } from '../../api/payouts';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { SupportButton } from '../../components/SupportButton';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import { ValueRow } from '../../components/ValueRow';
import type { AppScreenProps } from '../../navigation/routes';
import { CardRow } from '../cards/CardRow';
import { AmountCard } from '../wallet/AmountCard';
import { PayoutStateChip } from './PayoutStateChip';

function listSteps({ state, createdAt, decidedAt }: Payout, t: TFunction): TimelineStep[] {
  const requested: TimelineStep = {
    state: 'done',
    title: t('payouts.steps.requested'),
    caption: formatDateTime(createdAt),
  };
  const caption = decidedAt ? formatDateTime(decidedAt) : t('payouts.steps.reviewCaption');
  switch (state) {
    case 'requested':
      return [
        requested,
        { state: 'current', title: t('payouts.steps.review'), caption },
        { state: 'upcoming', title: t('payouts.steps.transfer'), icon: 'credit-card' },
      ];
    case 'paid':
      return [
        requested,
        { state: 'done', title: t('payouts.steps.transferred'), caption, icon: 'credit-card' },
      ];
    case 'rejected':
      return [
        requested,
        { state: 'failed', title: t('payouts.steps.rejected'), caption },
        { state: 'done', title: t('wallet.refunded'), icon: 'account-balance-wallet' },
      ];
  }
}

export function PayoutScreen({ route }: AppScreenProps<'Payout'>): ReactNode {
  const { t } = useTranslation();
  const query = usePayout(route.params.id);
  return (
    <Screen
      title={t('payouts.title')}
      headerTrailing={query.data && <PayoutStateChip state={query.data.state} />}
      query={query}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
          {(payout) => (
            <>
              <AmountCard label={t('payouts.amount')} amountUzs={payout.amountUzs} />
              {payout.rejectReason !== null && (
                <Notice
                  tone="danger"
                  title={t('payouts.rejectReason')}
                  text={payout.rejectReason}
                />
              )}
              <RowGroup>
                <CardRow card={payout.card} />
                {payout.bankReference !== null && (
                  <ValueRow label={t('payouts.bankReference')} value={payout.bankReference} />
                )}
              </RowGroup>
              <Timeline steps={listSteps(payout, t)} />
              <SupportButton />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
