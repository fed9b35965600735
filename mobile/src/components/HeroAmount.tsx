import { formatNumber, formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { useIsCompactWidth } from '../hooks/useIsCompactWidth';
import { Text } from './Text';

/** The large amount on a `HeroCard`. */
export function HeroAmount({ amountUzs }: { amountUzs: number }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  return (
    <View accessible aria-label={formatUzs(amountUzs)} style={styles.row}>
      <Text variant={isCompact ? 'display' : 'amount'} color="onPrimary" allowFontScaling={false}>
        {formatNumber(amountUzs)}
      </Text>
      <Text variant="button" color="onPrimaryMuted">
        {t('general.currency')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
