import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useConnectivityMonitor } from '@/hooks/use-connectivity-monitor';
import { useStoreValue } from '@/hooks/use-store-value';
import { onlineStore } from '@/services/connectivity';
import { probeConnection } from '@/services/system';

export function ConnectionBanner(): ReactNode {
  useConnectivityMonitor();
  if (useStoreValue(onlineStore)) return null;
  return (
    <Banner
      variant="strip"
      tone="warning"
      icon="wifi-off"
      message="You are offline"
      action={{ label: 'Retry', onPress: probeConnection }}
    />
  );
}
