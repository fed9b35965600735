import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, layout, spacing } from '../constants/layout';
import { BrandMark } from './artwork/BrandMark';
import { Text } from './Text';

interface BrandHeaderProps {
  caption: string;
  title: string;
  /** The button at the trailing edge. */
  children?: ReactNode;
}

export function BrandHeader({ caption, title, children }: BrandHeaderProps): ReactNode {
  return (
    <View style={[layout.row, styles.header]}>
      <BrandMark />
      <View style={layout.fill}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text role="heading" variant="heading" color="primary" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
