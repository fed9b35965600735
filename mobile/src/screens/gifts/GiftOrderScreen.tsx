import { formatUzs } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GiftOrder } from '../../api/generated/types.gen';
import { useGiftOrder } from '../../api/gifts';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportButton } from '../../components/SupportButton';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import { ValueRow } from '../../components/ValueRow';
import type { AppScreenProps } from '../../navigation/routes';
import { GiftOrderStateChip } from './GiftOrderStateChip';
import { GiftPhoto } from './GiftPhoto';

function listSteps({ state, createdAt, decidedAt }: GiftOrder, t: TFunction): TimelineStep[] {
  const placed: TimelineStep = {
    state: 'done',
    title: t('gifts.orders.steps.placed'),
    caption: formatDateTime(createdAt),
  };
  const caption = decidedAt
    ? formatDateTime(decidedAt)
    : t('gifts.orders.steps.preparationCaption');
  switch (state) {
    case 'placed':
      return [
        placed,
        { state: 'current', title: t('gifts.orders.steps.preparation'), caption },
        { state: 'upcoming', title: t('gifts.orders.steps.handover'), icon: 'card-giftcard' },
      ];
    case 'handed':
      return [
        placed,
        { state: 'done', title: t('gifts.orders.steps.handed'), caption, icon: 'card-giftcard' },
      ];
    case 'cancelled':
      return [
        placed,
        { state: 'failed', title: t('gifts.orders.steps.cancelled'), caption },
        { state: 'done', title: t('wallet.refunded'), icon: 'account-balance-wallet' },
      ];
  }
}

export function GiftOrderScreen({ route }: AppScreenProps<'GiftOrder'>): ReactNode {
  const { t } = useTranslation();
  const query = useGiftOrder(route.params.id);
  return (
    <Screen
      title={t('gifts.orders.detailTitle')}
      headerTrailing={query.data && <GiftOrderStateChip state={query.data.state} />}
      query={query}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(order) => (
            <>
              {order.cancelReason !== null && (
                <Notice
                  tone="danger"
                  title={t('gifts.orders.cancelReason')}
                  text={order.cancelReason}
                />
              )}
              <GiftPhoto imageUrl={order.imageUrl} />
              <RowGroup>
                <ListRow title={order.giftName} />
                <ValueRow isTotal label={t('gifts.cost')} value={formatUzs(order.costUzs)} />
              </RowGroup>
              <Timeline steps={listSteps(order, t)} />
              <SupportButton />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
