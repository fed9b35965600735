import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout, radii, spacing } from '../constants/layout';
import { HeroCard } from './HeroCard';
import { RowGroup } from './RowGroup';

interface SkeletonProps {
  hasHero?: boolean;
  rowCount?: number;
}

/** The first-load state, in the shape of a hero card and list rows. */
export function Skeleton({ hasHero = false, rowCount = 5 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('general.loading')}
      style={rowCount > 0 && styles.container}
    >
      {hasHero && (
        <HeroCard style={[layout.centered, styles.hero]}>
          <ActivityIndicator size="large" color={colors.accent} />
        </HeroCard>
      )}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[layout.row, styles.row]}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '65%' }]} />
              <View style={[styles.line, { width: '40%' }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  hero: { height: 160 },
  row: { paddingVertical: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.tile, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.divider },
});
