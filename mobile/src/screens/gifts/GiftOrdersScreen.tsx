import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiftOrders } from '../../api/gifts';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { AppScreenProps } from '../../navigation/routes';
import { GiftOrderRow } from './GiftOrderRow';

export function GiftOrdersScreen({ navigation }: AppScreenProps<'GiftOrders'>): ReactNode {
  const { t } = useTranslation();
  const query = useGiftOrders();
  const orders = query.data ?? [];
  return (
    <Screen title={t('gifts.orders.title')} query={query}>
      <PagedList
        query={query}
        items={orders}
        emptyState={
          <StateView
            subject="card-giftcard"
            title={t('gifts.orders.empty.title')}
            text={t('gifts.orders.empty.text')}
          >
            <Button label={t('gifts.browse')} onPress={() => navigation.popTo('Gifts')} />
          </StateView>
        }
        renderItem={(order, index) => (
          <CardSegment isFirst={index === 0} isLast={index === orders.length - 1}>
            <GiftOrderRow order={order} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
