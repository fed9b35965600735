import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWallet } from '../../api/wallet';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { BalanceCard } from './BalanceCard';
import { HomeHeader } from './HomeHeader';
import { LevelUpSheet } from './LevelUpSheet';
import { PromoBanner } from './PromoBanner';
import { RecentInstallations } from './RecentInstallations';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const walletQuery = useWallet();
  return (
    <Screen header={<HomeHeader />} query={walletQuery}>
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        <QueryContent query={walletQuery} skeleton={<Skeleton hasHero rowCount={0} />}>
          {(wallet) => <BalanceCard availableUzs={wallet.availableUzs} />}
        </QueryContent>
        <PromoBanner />
        <Shortcuts />
        <RecentInstallations />
      </ScrollBody>
      <LevelUpSheet />
    </Screen>
  );
}
