import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { GiftOrderInput } from '../../api/generated/types.gen';
import { useGifts, useRedeemGift } from '../../api/gifts';
import { useWallet } from '../../api/wallet';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { useAppNavigation, type AppScreenProps } from '../../navigation/routes';
import {
  useUnconfirmedRequestStore,
  type UnconfirmedRequestStore,
} from '../../store/unconfirmedRequests';
import { SpendingSuccess } from '../wallet/SpendingSuccess';
import { UnconfirmedNotice } from '../wallet/UnconfirmedNotice';
import { GiftDetails } from './GiftDetails';
import { GiftOrderRow } from './GiftOrderRow';
import { RedeemButton } from './RedeemButton';

interface GiftRedemptionProps {
  giftId: string;
  store: UnconfirmedRequestStore<GiftOrderInput>;
}

function GiftRedemption({ giftId, store }: GiftRedemptionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const giftsQuery = useGifts();
  const walletQuery = useWallet();
  const redemption = useRedeemGift(store);
  const unconfirmedOrder = useStore(store).body;
  const gift = giftsQuery.data?.find(({ id }) => id === giftId);
  const wallet = walletQuery.data;

  if (redemption.data) {
    return (
      <SpendingSuccess title={t('gifts.success.title')} text={t('gifts.success.text')}>
        <GiftOrderRow order={redemption.data} />
      </SpendingSuccess>
    );
  }
  return (
    <Screen
      title={t('gifts.gift')}
      query={giftsQuery}
      footer={
        gift &&
        wallet && (
          <RedeemButton
            gift={gift}
            availableUzs={wallet.availableUzs}
            isRetry={unconfirmedOrder !== null}
            redemption={redemption}
          />
        )
      }
    >
      <ScrollBody onRefresh={() => Promise.all([giftsQuery.refetch(), walletQuery.refetch()])}>
        {unconfirmedOrder && !redemption.isPending && (
          <UnconfirmedNotice amountUzs={unconfirmedOrder.costUzs} />
        )}
        <QueryContent<unknown> query={wallet ? giftsQuery : walletQuery}>
          {() =>
            gift && wallet ? (
              <GiftDetails gift={gift} availableUzs={wallet.availableUzs} />
            ) : (
              <StateView subject="card-giftcard" tone="neutral" title={t('gifts.unavailable')}>
                <Button label={t('gifts.browse')} onPress={() => navigation.popTo('Gifts')} />
              </StateView>
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

export function GiftScreen({ route }: AppScreenProps<'Gift'>): ReactNode {
  const store = useUnconfirmedRequestStore<GiftOrderInput>(`gift:${route.params.id}`);
  return store && <GiftRedemption giftId={route.params.id} store={store} />;
}
