import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '@/constants/theme';

/** A `refreshControl` that spins only for a pull, not for a background refetch. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    // Offline, a refetch stays paused and would spin until the network returns.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textTertiary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.chip}
    />
  );
}
