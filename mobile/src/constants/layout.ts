import { StyleSheet } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tile: 12, control: 14, card: 16, hero: 20, pill: 999 };

export const GUTTER = spacing.lg;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
