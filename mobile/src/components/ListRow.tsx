import type { ColorName } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, layout, spacing } from '../constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <View style={[layout.row, styles.row]}>
      {leading}
      <View style={[layout.fill, styles.texts]}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
  return onPress ? <Touchable onPress={() => void onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingVertical: spacing.md },
  texts: { gap: 1 },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
