import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/layout';

const BUBBLE_SHAPES: ViewStyle[] = [
  { width: '60%', height: 56, alignSelf: 'flex-end' },
  { width: '75%', height: 88 },
  { width: '45%', height: 56, alignSelf: 'flex-end' },
  { width: '65%', height: 72 },
];

export function ChatSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('general.loading')} style={styles.container}>
      {BUBBLE_SHAPES.map((shape, index) => (
        <View key={index} style={[styles.bubble, shape]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  bubble: { borderRadius: radii.card, backgroundColor: colors.border },
});
