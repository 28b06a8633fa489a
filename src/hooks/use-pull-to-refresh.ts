import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { usePalette } from '@/contexts/appearance';

/** Props for a `RefreshControl` that spins only after a pull, not during background refetches. */
export function usePullToRefresh(refreshData?: () => Promise<unknown>): RefreshControlProps {
  const { card, tones } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: tones.primary.color,
    colors: [tones.primary.color],
    progressBackgroundColor: card,
    onRefresh() {
      setIsRefreshing(true);
      void refreshData?.().finally(() => setIsRefreshing(false));
    },
  };
}
