import { formatNumber } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useAppNavigation } from '../../navigation/routes';
import { InstallationStateChip } from './InstallationStateChip';
import type { InstallationSummary } from './useInstallationSummaries';

export function InstallationRow({ summary }: { summary: InstallationSummary }): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWidth();
  const { id, serial, modelName, bonusTotal, state, photos } = summary;
  const isUnsent = state === 'queued' || state === 'refused';
  const isCancelled = state === 'rejected' || state === 'refused';

  return (
    <Touchable
      style={[layout.row, styles.row]}
      onPress={() =>
        isUnsent
          ? navigation.navigate('QueuedInstallation', { clientId: id })
          : navigation.navigate('Installation', { id })
      }
    >
      {photos[0] && <Photo isThumbnail photo={photos[0]} style={styles.photo} />}
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={layout.fill}>
            {modelName}
          </Text>
          <Text
            variant="bodyStrong"
            color={isCancelled ? 'textSecondary' : 'text'}
            style={isCancelled && styles.cancelledAmount}
          >
            {formatNumber(bonusTotal)}
          </Text>
        </View>
        <View style={[!isCompact && layout.spreadRow, styles.details]}>
          <Text variant="caption" color="textSecondary">
            {serial}
          </Text>
          <InstallationStateChip state={state} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  photo: { width: 44, height: 44 },
  details: { flexWrap: 'wrap', gap: 2, marginTop: 1 },
  cancelledAmount: { textDecorationLine: 'line-through' },
});
