import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../constants/layout';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface ScrollBodyProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The scrolling content of a `Screen`, with the gutter and the gap between cards. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: GUTTER, paddingTop: spacing.xs },
});
