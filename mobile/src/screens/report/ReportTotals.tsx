import { formatNumber } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthlyReport } from '../../api/generated/types.gen';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import type { TextVariant } from '../../constants/typography';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';

const MIN_LONG_AMOUNT_UZS = 10_000_000;

interface TotalProps {
  label: string;
  value: number;
  unit: string;
  variant: TextVariant;
}

function Total({ label, value, unit, variant }: TotalProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${formatNumber(value)} ${unit}`}>
      <Text variant="sectionLabel" color="onPrimaryMuted">
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant={variant} color="onPrimary" allowFontScaling={false}>
          {formatNumber(value)}
        </Text>
        <Text variant="bodyStrong" color="onPrimaryMuted">
          {unit}
        </Text>
      </View>
    </View>
  );
}

export function ReportTotals({ report }: { report: MonthlyReport }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const isLongAmount = report.earningsUzs >= MIN_LONG_AMOUNT_UZS;
  const variant = isCompact || isLongAmount ? 'title' : 'display';
  return (
    <HeroCard
      style={[
        styles.card,
        { flexDirection: isCompact && isLongAmount ? 'column' : 'row' },
        isCompact && styles.compactCard,
      ]}
    >
      <Total
        label={t('program.report.installations')}
        value={report.installationCount}
        unit={t('program.report.countUnit')}
        variant={variant}
      />
      <View style={styles.divider} />
      <View style={layout.shrink}>
        <Total
          label={t('program.report.earnings')}
          value={report.earningsUzs}
          unit={t('general.currency')}
          variant={variant}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { columnGap: 20 },
  compactCard: { columnGap: 10, paddingHorizontal: spacing.lg },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.onPrimaryFill },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
