import { useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Banner, type Action } from '@/components/ui';
import { useIsPainted } from '@/hooks/use-is-painted';
import { INSTALLED_VERSION, versionQuery } from '@/services/app-version';
import { openExternalLink } from '@/utils/open-link';
import { getUpdateStatus } from '@/utils/version';
import { BlockingScreen } from './blocking-screen';

function createStoreAction(storeUrl: string | null | undefined): Action | undefined {
  return storeUrl ? { label: 'Update', onPress: () => openExternalLink(storeUrl) } : undefined;
}

/** Blocks an unsupported version and announces a newer one. A slow or failed check does neither. */
export function UpdateGate({ children }: PropsWithChildren): ReactNode {
  // The first screen is painted before the request is sent.
  const enabled = useIsPainted();
  const { data: release, refetch, isFetching } = useQuery({ ...versionQuery, enabled });
  const [dismissedVersion, setDismissedVersion] = useState<string>();
  const status =
    release && INSTALLED_VERSION ? getUpdateStatus(INSTALLED_VERSION, release) : 'current';
  const storeAction = createStoreAction(
    Platform.OS === 'ios' ? release?.iosStoreUrl : release?.androidStoreUrl,
  );

  if (status === 'required') {
    return (
      <BlockingScreen
        icon="download-cloud"
        title="Update Rumbu to continue"
        message="This version is too old to use. Get the new one from your app store. Your pension and anything saved on this phone are safe."
        action={
          storeAction ?? { label: 'Check again', isBusy: isFetching, onPress: () => void refetch() }
        }
      />
    );
  }
  return (
    <>
      {status === 'available' && release?.latest !== dismissedVersion && (
        <Banner
          variant="strip"
          tone="primary"
          icon="download-cloud"
          message="A new version is available"
          action={storeAction}
          onDismiss={() => setDismissedVersion(release?.latest)}
        />
      )}
      {children}
    </>
  );
}
