import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../constants/layout';
import { Illustration, type IllustrationProps } from './artwork/Illustration';
import { Text } from './Text';

interface StateViewProps extends IllustrationProps {
  title: string;
  text?: string;
  /** Details and the next action. */
  children?: ReactNode;
}

/** An empty, error, permission or result state, centred in the space that is left. */
export function StateView({ subject, tone, title, text, children }: StateViewProps): ReactNode {
  return (
    <View style={[layout.centered, styles.container]}>
      <Illustration subject={subject} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" color="primary" align="center" style={styles.title}>
          {title}
        </Text>
        {text !== undefined && (
          <Text color="textSecondary" align="center">
            {text}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 20, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  texts: { gap: spacing.sm, maxWidth: 320 },
  title: { fontSize: 20, lineHeight: 27 },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
