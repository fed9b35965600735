import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Gift } from '../../api/generated/types.gen';
import { Card } from '../../components/Card';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useAppNavigation } from '../../navigation/routes';
import { BalanceProgress } from './BalanceProgress';
import { StockChip } from './StockChip';

/** Half of the gap between two tiles. */
export const TILE_MARGIN = 6;

interface GiftTileProps {
  gift: Gift;
  availableUzs: number;
}

export function GiftTile({ gift, availableUzs }: GiftTileProps): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWidth();
  const { id, name, imageUrl, costUzs, stock } = gift;
  return (
    <Touchable style={styles.tile} onPress={() => navigation.navigate('Gift', { id })}>
      <Card style={styles.card}>
        <Photo
          isThumbnail
          photo={{ url: imageUrl }}
          style={[styles.photo, stock === 0 && styles.soldOutPhoto]}
        />
        <View style={styles.stock}>
          <StockChip stock={stock} />
        </View>
        <View style={styles.texts}>
          <Text variant={isCompact ? 'caption' : 'body'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant={isCompact ? 'captionStrong' : 'bodyHeavy'} color="primary">
            {formatUzs(costUzs)}
          </Text>
          {stock > 0 && <BalanceProgress costUzs={costUzs} availableUzs={availableUzs} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN },
  card: { flexGrow: 1, padding: 6 },
  photo: { width: '100%', aspectRatio: 1 },
  soldOutPhoto: { opacity: 0.5 },
  stock: { position: 'absolute', top: 10, left: 10, right: 10 },
  texts: { gap: spacing.xs, padding: spacing.xs, paddingTop: spacing.sm },
});
