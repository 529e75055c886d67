import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '../constants/theme';

/** Props for a `RefreshControl`. Its spinner follows only a pull, never a background refetch. */
export function usePullToRefresh(refetch: () => unknown): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.raised,
  };
}
