import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../constants/layout';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function ValueRow({ label, value, isTotal }: ValueRowProps): ReactNode {
  return (
    <View accessible style={[layout.spreadRow, styles.row]}>
      <Text variant={isTotal ? 'bodyStrong' : 'body'} style={layout.shrink}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'bodyStrong'}
        color={isTotal ? 'primary' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { maxWidth: '68%', flexShrink: 0 },
});
