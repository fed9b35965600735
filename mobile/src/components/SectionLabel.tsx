import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, MIN_TOUCH_SIZE, spacing } from '../constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactNode {
  return (
    <View style={[layout.spreadRow, styles.row]}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={layout.shrink}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  action: { height: MIN_TOUCH_SIZE, marginVertical: -spacing.md, justifyContent: 'center' },
});
