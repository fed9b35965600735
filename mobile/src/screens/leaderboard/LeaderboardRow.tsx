import { formatNumber } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardEntry } from '../../api/generated/types.gen';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { layout } from '../../constants/layout';
import { useEntryTexts } from './useEntryTexts';

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }): ReactNode {
  const { isCurrentUser, name, countText, accessibilityLabel } = useEntryTexts(entry);
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={[layout.row, styles.row]}>
      <Text
        variant="bodyStrong"
        color={isCurrentUser ? 'accentText' : 'primary'}
        style={styles.rank}
      >
        {formatNumber(entry.rank)}
      </Text>
      <Avatar fullName={entry.fullName} fill={isCurrentUser ? 'accent' : 'neutralTint'} />
      <View style={layout.fill}>
        <Text variant={isCurrentUser ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {name}
        </Text>
      </View>
      <Text variant="bodyStrong" color="primary">
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 11 }, rank: { minWidth: 20 } });
