import { colors } from '@mohir-usta/common/colors';
import { getInitials } from '@mohir-usta/common/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardEntry } from '../../api/generated/types.gen';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { NavyGradient } from '../../components/NavyGradient';
import { Text } from '../../components/Text';
import { layout, radii, spacing } from '../../constants/layout';
import { useEntryTexts } from './useEntryTexts';

/** The entry index of each column, from left to right. */
const COLUMN_ENTRY_INDEXES = [1, 0, 2];
export const PODIUM_ENTRY_COUNT = COLUMN_ENTRY_INDEXES.length;

const AVATAR_SIZE = 52;

/** The rank, not the column, selects the step, so tied installers stand level. */
function getStepStyle(rank: number): { medalColor: 'gold' | 'silver' | 'bronze'; height: number } {
  if (rank === 1) return { medalColor: 'gold', height: 74 };
  if (rank === 2) return { medalColor: 'silver', height: 54 };
  return { medalColor: 'bronze', height: 40 };
}

/** `Jasur T.` for `Jasur Toshev`. */
function abbreviateName(fullName: string): string {
  const [firstWord, secondWord] = fullName.split(' ');
  return secondWord ? `${firstWord} ${getInitials(secondWord)}.` : fullName;
}

function Step({ rank }: { rank: number }): ReactNode {
  const { medalColor, height } = getStepStyle(rank);
  return (
    <View style={[styles.step, { height }]}>
      <Text variant="title" color={medalColor} align="center" allowFontScaling={false}>
        {rank}
      </Text>
    </View>
  );
}

function EntryColumn({ entry }: { entry: LeaderboardEntry }): ReactNode {
  const { name, countText, accessibilityLabel } = useEntryTexts(entry);
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.column}>
      <Avatar
        fullName={entry.fullName}
        size={AVATAR_SIZE}
        fill={getStepStyle(entry.rank).medalColor}
      />
      <Text variant="captionStrong" color="onPrimary" numberOfLines={1} style={styles.name}>
        {abbreviateName(name)}
      </Text>
      <Text variant="caption" color="onPrimaryMuted">
        {countText}
      </Text>
      <Step rank={entry.rank} />
    </View>
  );
}

function VacantColumn({ rank }: { rank: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.column}>
      <View style={[layout.centered, styles.vacantAvatar]}>
        <Icon name="person-outline" color="onPrimaryMuted" />
      </View>
      <Text variant="caption" color="onPrimaryMuted" style={styles.name}>
        {t('program.leaderboard.vacant')}
      </Text>
      <Step rank={rank} />
    </View>
  );
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  return (
    <View style={styles.card}>
      <NavyGradient />
      {COLUMN_ENTRY_INDEXES.map((index) => {
        const entry = entries[index];
        return entry ? (
          <EntryColumn key={index} entry={entry} />
        ) : (
          <VacantColumn key={index} rank={index + 1} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  column: { flex: 1, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: 6 },
  step: {
    alignSelf: 'stretch',
    marginTop: 6,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.onPrimaryFill,
  },
  vacantAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onPrimaryMuted,
  },
});
