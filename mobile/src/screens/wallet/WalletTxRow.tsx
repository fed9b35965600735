import { formatSignedNumber } from '@mohir-usta/common/amounts';
import type { ColorName, Tone } from '@mohir-usta/common/colors';
import { formatTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WalletTx, WalletTxType } from '../../api/generated/types.gen';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';

interface Tile {
  icon: IconName;
  tone: Tone;
}

const ROUTE_BY_TYPE = {
  bonus: 'Installation',
  payout: 'Payout',
  gift: 'GiftOrder',
  adjustment: 'Adjustment',
} as const;

const TILE_BY_TYPE: Record<WalletTxType, Tile> = {
  bonus: { icon: 'check', tone: 'success' },
  payout: { icon: 'credit-card', tone: 'info' },
  gift: { icon: 'card-giftcard', tone: 'accent' },
  adjustment: { icon: 'tune', tone: 'neutral' },
};

function getTile({ type, state }: WalletTx): Tile {
  if (state === 'cancelled') return { icon: 'close', tone: 'danger' };
  if (state === 'pending' && type === 'bonus') return { icon: 'schedule', tone: 'pending' };
  return TILE_BY_TYPE[type];
}

function getAmountColor({ state, amountUzs }: WalletTx): ColorName {
  if (state === 'cancelled') return 'textSecondary';
  return state === 'confirmed' && amountUzs > 0 ? 'success' : 'text';
}

export function WalletTxRow({ walletTx }: { walletTx: WalletTx }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, state, title, amountUzs, refId, createdAt } = walletTx;
  return (
    <ListRow
      title={title}
      subtitle={`${t(`walletTxType.${type}`)} · ${formatTime(createdAt)}`}
      leading={<IconTile {...getTile(walletTx)} />}
      onPress={() => navigation.navigate(ROUTE_BY_TYPE[type], { id: refId })}
      trailing={
        <>
          <Text
            variant="bodyStrong"
            color={getAmountColor(walletTx)}
            style={state === 'cancelled' && styles.cancelledAmount}
          >
            {formatSignedNumber(amountUzs)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`walletTxState.${type}.${state}`)}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ cancelledAmount: { textDecorationLine: 'line-through' } });
