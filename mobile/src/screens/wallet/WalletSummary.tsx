import { formatNumber } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Wallet } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useAppNavigation } from '../../navigation/routes';
import { AmountCard } from './AmountCard';

const TOTALS = [
  { name: 'confirmed', color: 'success' },
  { name: 'pending', color: 'pending' },
  { name: 'paid', color: 'primary' },
] as const;

export function WalletSummary({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <>
      <AmountCard label={t('wallet.available')} amountUzs={wallet.availableUzs}>
        <View style={styles.actions}>
          <Button
            label={t('payouts.title')}
            style={styles.action}
            onPress={() => navigation.navigate('RequestPayout')}
          />
          <Button
            variant="onPrimary"
            label={t('gifts.title')}
            style={styles.action}
            onPress={() => navigation.navigate('Gifts')}
          />
        </View>
      </AmountCard>
      {wallet.availableUzs < 0 && <Notice tone="pending" text={t('wallet.negative')} />}
      <Card style={isCompact ? styles.stackedTotals : styles.totals}>
        {TOTALS.map(({ name, color }, index) => {
          const label = t(`wallet.${name}`);
          const amountText = formatNumber(wallet[`${name}Uzs`]);
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label}: ${amountText}`}
              style={
                isCompact ? layout.spreadRow : [styles.total, index > 0 && styles.dividedTotal]
              }
            >
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="bodyHeavy" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {amountText}
              </Text>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
  totals: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14 },
  stackedTotals: { gap: spacing.sm },
  total: { flex: 1, alignItems: 'center' },
  dividedTotal: { borderLeftWidth: 1, borderColor: colors.border },
});
