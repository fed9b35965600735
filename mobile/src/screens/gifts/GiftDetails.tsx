import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Gift } from '../../api/generated/types.gen';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { layout, spacing } from '../../constants/layout';
import { BalanceProgress } from './BalanceProgress';
import { GiftPhoto } from './GiftPhoto';
import { StockChip } from './StockChip';

interface GiftDetailsProps {
  gift: Gift;
  availableUzs: number;
}

export function GiftDetails({ gift, availableUzs }: GiftDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <GiftPhoto imageUrl={gift.imageUrl} />
      <Card style={styles.summary}>
        <Text role="heading" variant="heading" color="primary">
          {gift.name}
        </Text>
        <View style={[layout.spreadRow, styles.costRow]}>
          <Text variant="title" color="accentText">
            {formatUzs(gift.costUzs)}
          </Text>
          <StockChip stock={gift.stock} />
        </View>
        {gift.description !== '' && <Text color="textSecondary">{gift.description}</Text>}
      </Card>
      <Card style={styles.balance}>
        <ValueRow label={t('wallet.available')} value={formatUzs(availableUzs)} />
        <BalanceProgress costUzs={gift.costUzs} availableUzs={availableUzs} />
      </Card>
      <Notice tone="neutral" icon="local-shipping" text={t('gifts.handover')} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  costRow: { flexWrap: 'wrap', gap: spacing.sm },
  balance: { paddingTop: spacing.xs },
});
