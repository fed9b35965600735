import { colors } from '@mohir-usta/common/colors';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, layout, MIN_TOUCH_SIZE, radii, spacing } from '../constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function FilterChips<Value>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  /** Scrolls toward the nearer end, which brings a partly hidden chip into view. */
  function selectOption(value: Value, index: number): void {
    if (index < options.length / 2) scrollRef.current?.scrollTo({ x: 0 });
    else scrollRef.current?.scrollToEnd();
    onSelect(value);
  }

  return (
    <View role="tablist">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map(({ value, label }, index) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={value === selectedValue}
            onPress={() => selectOption(value, index)}
            style={[layout.centered, styles.chip, value === selectedValue && styles.selectedChip]}
          >
            <Text variant="bodyStrong" color={value === selectedValue ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
});
