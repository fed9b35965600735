import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGifts } from '../../api/gifts';
import { useWallet } from '../../api/wallet';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { GUTTER, spacing } from '../../constants/layout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { AppScreenProps } from '../../navigation/routes';
import { AmountCard } from '../wallet/AmountCard';
import { GiftTile, TILE_MARGIN } from './GiftTile';

export function GiftsScreen({ navigation }: AppScreenProps<'Gifts'>): ReactNode {
  const { t } = useTranslation();
  const giftsQuery = useGifts();
  const walletQuery = useWallet();
  const refetchQueries = (): Promise<unknown> =>
    Promise.all([giftsQuery.refetch(), walletQuery.refetch()]);
  const refreshControl = useRefreshControl(refetchQueries);
  const availableUzs = walletQuery.data?.availableUzs;

  return (
    <Screen
      title={t('gifts.title')}
      query={giftsQuery}
      headerTrailing={
        <Button
          variant="text"
          icon="history"
          label={t('gifts.orders.title')}
          style={styles.headerButton}
          onPress={() => navigation.navigate('GiftOrders')}
        />
      }
    >
      {giftsQuery.data?.length && availableUzs !== undefined ? (
        <FlashList
          data={giftsQuery.data}
          numColumns={2}
          keyExtractor={(gift) => gift.id}
          renderItem={({ item }) => <GiftTile gift={item} availableUzs={availableUzs} />}
          ListHeaderComponent={
            <View style={styles.balance}>
              <AmountCard label={t('wallet.available')} amountUzs={availableUzs} />
            </View>
          }
          contentContainerStyle={styles.content}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <ScrollBody onRefresh={refetchQueries}>
          <QueryContent<unknown>
            query={walletQuery.data ? giftsQuery : walletQuery}
            skeleton={<Skeleton hasHero />}
          >
            {() => (
              <StateView
                subject="card-giftcard"
                title={t('gifts.empty.title')}
                text={t('gifts.empty.text')}
              >
                <Button
                  label={t('payouts.title')}
                  onPress={() => navigation.navigate('RequestPayout')}
                />
              </StateView>
            )}
          </QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: 0, gap: spacing.xs },
  content: { paddingHorizontal: GUTTER - TILE_MARGIN, paddingBottom: GUTTER },
  balance: { margin: TILE_MARGIN, marginTop: spacing.xs },
});
