import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../constants/layout';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

interface ScrollBodyProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The scrolling content of a `Screen`, with the gutter and the gap between cards. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: GUTTER, paddingTop: spacing.xs },
});
