import type { SignedInDevice } from '@rumbu/contract/api/auth';
import { useState, type ReactNode } from 'react';
import { DeviceCard } from '@/components/auth/device-card';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Banner, Button, QuestionDialog } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { devicesQuery, revokeDevice, revokeOtherDevices } from '@/services/auth';

type RevokeTarget = SignedInDevice | 'others';

async function revokeTarget(target: RevokeTarget): Promise<void> {
  await (target === 'others' ? revokeOtherDevices() : revokeDevice(target.id));
  await invalidateServerData();
}

function listCurrentFirst(devices: SignedInDevice[], currentSessionId: string): SignedInDevice[] {
  return [
    ...devices.filter(({ id }) => id === currentSessionId),
    ...devices.filter(({ id }) => id !== currentSessionId),
  ];
}

export default function DevicesScreen(): ReactNode {
  const query = useScreenQuery(devicesQuery);
  const [target, setTarget] = useState<RevokeTarget | null>(null);
  return (
    <Screen overline="Security" title="Signed-in devices" onRefresh={query.refetch}>
      <Banner
        icon="shield"
        message="Lost a phone, or see one you do not know? Sign it out, then change your password."
      />
      <QueryView query={query}>
        {({ items, currentSessionId }) => (
          <>
            {listCurrentFirst(items, currentSessionId).map((device) => (
              <DeviceCard
                key={device.id}
                device={device}
                isCurrent={device.id === currentSessionId}
                onRevoke={() => setTarget(device)}
              />
            ))}
            {items.length > 2 && (
              <Button
                label="Sign out all other devices"
                variant="outline"
                tone="danger"
                onPress={() => setTarget('others')}
              />
            )}
          </>
        )}
      </QueryView>
      {target && (
        <QuestionDialog
          icon="log-out"
          tone="danger"
          title={`Sign out ${target === 'others' ? 'all other devices' : target.deviceName}?`}
          message="Signing in there again will take your password and a code from your email."
          confirmLabel="Sign out"
          onConfirm={() => revokeTarget(target)}
          onClose={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}
