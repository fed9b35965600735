import type { Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/layout';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface Toast {
  title: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
}

export function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss(): void }): ReactNode {
  const insets = useSafeAreaInsets();
  const {
    title,
    text,
    tone = 'success',
    icon = tone === 'success' ? 'check' : 'info-outline',
    onPress,
  } = toast;
  return (
    <Card role="alert" style={[styles.card, { top: insets.top + spacing.sm }]}>
      <ListRow
        title={title}
        subtitle={text}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => {
          onDismiss();
          onPress?.();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingVertical: 0,
    boxShadow: '0 8px 24px rgba(11, 30, 63, 0.22)',
  },
});
