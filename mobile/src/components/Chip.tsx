import { colors, toneColors, type ColorName, type Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radii, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone | { text: ColorName; fill: ColorName };
  icon?: IconName;
}

export function Chip({ label, tone, icon }: ChipProps): ReactNode {
  const { text, fill } = typeof tone === 'string' ? toneColors[tone] : tone;
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={15} color={text} />}
        <Text variant="small" color={text} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the chip at its content's width inside a column.
  container: { flexDirection: 'row', flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
