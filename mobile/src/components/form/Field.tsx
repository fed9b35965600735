import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Shown opposite the label, such as a counter. */
  labelDetail?: string;
  hint?: string;
  /** Replaces the hint. */
  errorText?: string;
}

/** The label above a control and the hint or error under it. */
export function Field({
  label,
  labelDetail,
  hint,
  errorText,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const message = errorText ?? hint;
  return (
    <View style={styles.field}>
      <View style={layout.spreadRow}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {labelDetail}
        </Text>
      </View>
      {children}
      {message !== undefined && (
        <Text
          aria-live="polite"
          variant={errorText ? 'captionStrong' : 'caption'}
          color={errorText ? 'danger' : 'textSecondary'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, marginBottom: 2 } });
