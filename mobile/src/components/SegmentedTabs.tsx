import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, radii, spacing } from '../constants/layout';
import { Card } from './Card';
import type { ChoiceProps } from './FilterChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedTabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Card role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onSelect(value)}
            style={[layout.centered, styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.control },
  segment: { flex: 1, minHeight: 40, borderRadius: radii.control - spacing.xs },
  selectedSegment: { backgroundColor: colors.primary },
});
