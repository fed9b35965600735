import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatusRules } from '../../api/catalogue';
import type { StatusRule } from '../../api/generated/types.gen';
import { HeroAmount } from '../../components/HeroAmount';
import { HeroCard } from '../../components/HeroCard';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { layout, radii, spacing } from '../../constants/layout';
import { useCurrentUser } from '../../store/accountContext';

function LevelProgress({
  confirmedCount,
  rules,
}: {
  confirmedCount: number;
  rules: StatusRule[];
}): ReactNode {
  const { t } = useTranslation();
  const nextRule = rules.find((rule) => rule.minConfirmed > confirmedCount);
  const progressPct = nextRule ? Math.floor((100 * confirmedCount) / nextRule.minConfirmed) : 100;
  const caption = nextRule
    ? t('home.levelProgress', {
        level: t(`statusLevel.${nextRule.level}`),
        count: nextRule.minConfirmed - confirmedCount,
      })
    : t('home.topLevel');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={caption}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${progressPct}%` }]} />
      </View>
      <View style={layout.spreadRow}>
        <Text variant="caption" color="onPrimaryMuted" style={layout.fill}>
          {caption}
        </Text>
        <Text variant="captionStrong" color="onPrimary">
          {nextRule
            ? `${confirmedCount} / ${nextRule.minConfirmed}`
            : t('home.installationCount', { count: confirmedCount })}
        </Text>
      </View>
    </View>
  );
}

export function BalanceCard({ availableUzs }: { availableUzs: number }): ReactNode {
  const { t } = useTranslation();
  const { statusLevel, confirmedCount } = useCurrentUser();
  const rules = useStatusRules().data;
  return (
    <HeroCard>
      <View style={styles.balance}>
        <View style={[layout.spreadRow, styles.heading]}>
          <Text variant="sectionLabel" color="onPrimaryMuted">
            {t('wallet.available')}
          </Text>
          <StatusBadge
            level={statusLevel}
            statusPct={rules?.find((rule) => rule.level === statusLevel)?.bonusMultiplierPct}
          />
        </View>
        <HeroAmount amountUzs={availableUzs} />
      </View>
      {rules && <LevelProgress confirmedCount={confirmedCount} rules={rules} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  balance: { gap: spacing.xs },
  heading: { flexWrap: 'wrap', gap: spacing.xs },
  progress: { gap: spacing.sm },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.onPrimaryFill },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});
