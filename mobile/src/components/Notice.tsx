import { colors, toneColors, type Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radii, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  text: string;
  title?: string;
  icon?: IconName;
}

export function Notice({
  tone,
  text,
  title,
  icon = tone === 'danger' ? 'error-outline' : 'info-outline',
}: NoticeProps): ReactNode {
  const { text: textColor, fill } = toneColors[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={20} color={textColor} />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={textColor}>
            {title}
          </Text>
        )}
        <Text color={textColor}>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
