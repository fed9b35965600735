import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout, spacing } from '../constants/layout';
import { useIsInsideTabs } from '../hooks/useIsInsideTabs';
import { CacheBanner, type CachedQuery } from './CacheBanner';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title?: string;
  headerTrailing?: ReactNode;
  /** Replaces the header that `title` renders. */
  header?: ReactNode;
  /** The screen's main query, for the banner that states the age of cached data. */
  query?: CachedQuery;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  headerTrailing,
  header,
  query,
  footer,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsInsideTabs() ? 0 : insets.bottom;
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title === undefined ? header : <ScreenHeader title={title} trailing={headerTrailing} />}
      {query && <CacheBanner query={query} />}
      <View style={layout.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
