import { BRAND_MARK } from '@mohir-usta/common/brandMark';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { radii, spacing } from '../constants/layout';
import { NavyGradient } from './NavyGradient';

export function HeroCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[styles.card, style]} {...props}>
      <NavyGradient />
      <View style={styles.watermark}>
        <Svg width={220} height={220} viewBox={BRAND_MARK.viewBox}>
          <Path d={BRAND_MARK.dropPath} fill={colors.onPrimary} opacity={0.06} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -22, right: -50 },
});
