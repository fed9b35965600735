import { formatUzs } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/layout';

interface BalanceProgressProps {
  costUzs: number;
  availableUzs: number;
}

/** How much of a gift's cost the balance covers, and the amount still missing. */
export function BalanceProgress({ costUzs, availableUzs }: BalanceProgressProps): ReactNode {
  const { t } = useTranslation();
  const isAffordable = availableUzs >= costUzs;
  const coveredPct = isAffordable ? 100 : (100 * Math.max(availableUzs, 0)) / costUzs;
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View
          style={[styles.fill, isAffordable && styles.completeFill, { width: `${coveredPct}%` }]}
        />
      </View>
      <Text variant="small" color={isAffordable ? 'success' : 'textSecondary'}>
        {isAffordable
          ? t('gifts.affordable')
          : t('gifts.missing', { amount: formatUzs(costUzs - availableUzs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  completeFill: { backgroundColor: colors.success },
});
