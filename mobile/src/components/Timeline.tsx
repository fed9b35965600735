import { colors, type ColorName } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radii, spacing } from '../constants/layout';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MARKERS = {
  done: { icon: 'check', fill: 'primary', iconColor: 'onPrimary' },
  current: { icon: 'schedule', fill: 'accent', iconColor: 'primary' },
  upcoming: { icon: 'more-horiz', fill: 'neutralTint', iconColor: 'textSecondary' },
  failed: { icon: 'close', fill: 'danger', iconColor: 'onPrimary' },
} satisfies Record<string, { icon: IconName; fill: ColorName; iconColor: ColorName }>;

export interface TimelineStep {
  title: string;
  caption?: string;
  state: keyof typeof MARKERS;
  icon?: IconName;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  return (
    <Card>
      {steps.map(({ title, caption, state, icon }, index) => {
        const marker = MARKERS[state];
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.track}>
              <View
                style={[layout.centered, styles.marker, { backgroundColor: colors[marker.fill] }]}
              >
                <Icon name={icon ?? marker.icon} size={16} color={marker.iconColor} />
              </View>
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, hasNextStep && styles.spacedTexts]}>
              <Text variant="bodyStrong">{title}</Text>
              {caption !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {caption}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: { width: 26, height: 26, borderRadius: radii.pill },
  connector: { flex: 1, width: 2, backgroundColor: colors.inputBorder },
  texts: { flex: 1, paddingTop: 2 },
  spacedTexts: { paddingBottom: spacing.md },
});
