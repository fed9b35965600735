import { formatUzs } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GiftOrder } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/routes';
import { GiftOrderStateChip } from './GiftOrderStateChip';
import { GiftThumbnail } from './GiftThumbnail';

export function GiftOrderRow({ order }: { order: GiftOrder }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={order.giftName}
      subtitle={formatDateTime(order.createdAt)}
      leading={<GiftThumbnail imageUrl={order.imageUrl} />}
      onPress={() => navigation.navigate('GiftOrder', { id: order.id })}
    >
      <View style={[layout.spreadRow, styles.details]}>
        <Text variant="captionStrong">{formatUzs(order.costUzs)}</Text>
        <GiftOrderStateChip state={order.state} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ details: { flexWrap: 'wrap', marginTop: 2, gap: spacing.xs } });
