import { colors } from '@mohir-usta/common/colors';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Pull to refresh. The spinner shows only for the user's own pull, not for background refetches. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.accent]}
      tintColor={colors.accent}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
