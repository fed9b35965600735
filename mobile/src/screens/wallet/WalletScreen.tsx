import { formatRelativeDay, getTashkentDay } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalletTx } from '../../api/generated/types.gen';
import { useWallet, useWalletTxs } from '../../api/wallet';
import { CardSegment } from '../../components/CardSegment';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { ScanButton } from '../../components/ScanButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { spacing } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/routes';
import { WalletSummary } from './WalletSummary';
import { WalletTxRow } from './WalletTxRow';

function isSameDay(walletTx: WalletTx, otherTx: WalletTx | undefined): boolean {
  return (
    otherTx !== undefined &&
    getTashkentDay(walletTx.createdAt) === getTashkentDay(otherTx.createdAt)
  );
}

export function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const walletQuery = useWallet();
  const historyQuery = useWalletTxs();
  const walletTxs = historyQuery.data ?? [];
  const summary = (
    <QueryContent query={walletQuery} skeleton={<Skeleton hasHero />}>
      {(wallet) => <WalletSummary wallet={wallet} />}
    </QueryContent>
  );

  return (
    <Screen
      title={t('wallet.title')}
      query={walletQuery}
      headerTrailing={
        <IconButton
          variant="outline"
          icon="credit-card"
          label={t('payouts.cards.title')}
          onPress={() => navigation.navigate('Cards')}
        />
      }
    >
      {walletQuery.data ? (
        <PagedList
          query={historyQuery}
          items={walletTxs}
          header={summary}
          onRefresh={() => Promise.all([walletQuery.refetch(), historyQuery.refetch()])}
          emptyState={
            <StateView
              subject="account-balance-wallet"
              title={t('wallet.empty.title')}
              text={t('wallet.empty.text')}
            >
              <ScanButton />
            </StateView>
          }
          renderItem={(walletTx, index) => {
            const isFirstOfDay = !isSameDay(walletTx, walletTxs[index - 1]);
            const isLastOfDay = !isSameDay(walletTx, walletTxs[index + 1]);
            return (
              <View style={[styles.cell, isLastOfDay && styles.lastCellOfDay]}>
                {isFirstOfDay && <SectionLabel title={formatRelativeDay(walletTx.createdAt)} />}
                <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
                  <WalletTxRow walletTx={walletTx} />
                </CardSegment>
              </View>
            );
          }}
        />
      ) : (
        <ScrollBody>{summary}</ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md },
  lastCellOfDay: { paddingBottom: spacing.md },
});
