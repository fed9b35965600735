import { formatUzs } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout, radii, spacing } from '../../constants/layout';

interface BalanceProgressProps {
  costUzs: number;
  availableUzs: number;
}

/** Whether the balance covers a gift's cost, and otherwise the amount still missing. */
export function BalanceProgress({ costUzs, availableUzs }: BalanceProgressProps): ReactNode {
  const { t } = useTranslation();
  if (availableUzs >= costUzs) {
    return (
      <View style={[layout.row, styles.container]}>
        <Icon name="check-circle" size={16} color="success" />
        <Text variant="small" color="success" style={layout.shrink}>
          {t('gifts.affordable')}
        </Text>
      </View>
    );
  }

  const coveredPct = (100 * Math.max(availableUzs, 0)) / costUzs;
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${coveredPct}%` }]} />
      </View>
      <Text variant="small" color="textSecondary">
        {t('gifts.missing', { amount: formatUzs(costUzs - availableUzs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
