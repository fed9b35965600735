import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GUTTER, layout, spacing } from '../constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusStripProps {
  text: string;
  isBusy?: boolean;
}

/** A line about the connection, directly under the header. */
export function StatusStrip({ text, isBusy }: StatusStripProps): ReactNode {
  return (
    <View aria-live="polite" style={[layout.row, styles.strip]}>
      {isBusy ? (
        <ActivityIndicator color={colors.neutral} />
      ) : (
        <Icon name="cloud-off" size={18} color="neutral" />
      )}
      <Text variant="captionStrong" color="neutral" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: colors.neutralTint,
  },
});
