import { colors } from '@mohir-usta/common/colors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  Leaderboard,
  LeaderboardPeriod,
  LeaderboardScope,
} from '../../api/generated/types.gen';
import { useLeaderboard } from '../../api/leaderboard';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScanButton } from '../../components/ScanButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/layout';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_ENTRY_COUNT } from './Podium';

const SCOPES: LeaderboardScope[] = ['country', 'region'];
const PERIODS: LeaderboardPeriod[] = ['month', 'all'];

function Ranking({ items, currentUserEntry }: Leaderboard): ReactNode {
  const { t } = useTranslation();
  const isEmpty = items.every((entry) => entry.count === 0);
  return (
    <>
      <Podium entries={items} />
      {isEmpty ? (
        <>
          <Notice
            tone="info"
            icon="emoji-events"
            title={t('program.leaderboard.empty.title')}
            text={t(`program.leaderboard.empty.${currentUserEntry.scope}`)}
          />
          <ScanButton />
        </>
      ) : (
        <RowGroup>
          {items.slice(PODIUM_ENTRY_COUNT).map((entry) => (
            <LeaderboardRow key={entry.userId} entry={entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<LeaderboardScope>('country');
  const [period, setPeriod] = useState<LeaderboardPeriod>('month');
  const query = useLeaderboard(scope, period);
  const pinnedRow = query.data && (
    <View style={styles.pinnedRow}>
      <LeaderboardRow entry={query.data.currentUserEntry} />
    </View>
  );

  return (
    <Screen title={t('program.leaderboard.title')} query={query} footer={pinnedRow}>
      <ScrollBody onRefresh={query.refetch}>
        <SegmentedTabs<LeaderboardScope>
          options={SCOPES.map((value) => ({
            value,
            label: t(`program.leaderboard.scopes.${value}`),
          }))}
          selectedValue={scope}
          onSelect={setScope}
        />
        <SegmentedTabs<LeaderboardPeriod>
          options={PERIODS.map((value) => ({
            value,
            label: t(`program.leaderboard.periods.${value}`),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
        <QueryContent query={query} skeleton={<Skeleton hasHero />}>
          {(leaderboard) => <Ranking {...leaderboard} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedRow: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
