import { formatDate, formatDateTime } from '@rumbu/contract';
import type { SignedInDevice } from '@rumbu/contract/api/auth';
import type { ReactNode } from 'react';
import { Button, Card, Row, Text } from '@/components/ui';

interface DeviceCardProps {
  device: SignedInDevice;
  isCurrent: boolean;
  onRevoke: () => void;
}

export function DeviceCard({ device, isCurrent, onRevoke }: DeviceCardProps): ReactNode {
  const revokeButton = (
    <Button
      label="Sign out"
      accessibleName={`Sign out ${device.deviceName}`}
      variant="text"
      tone="danger"
      onPress={onRevoke}
    />
  );
  return (
    <Card variant="rows">
      <Row
        icon="smartphone"
        tone={isCurrent ? 'success' : 'primary'}
        title={device.deviceName}
        subtitle={`Signed in ${formatDate(device.createdAt)}`}
        status={isCurrent ? { label: 'This device', tone: 'success' } : undefined}
      >
        {!isCurrent && (
          <Text variant="caption" tone="muted">
            Used {formatDateTime(device.lastActiveAt)}
          </Text>
        )}
      </Row>
      {!isCurrent && revokeButton}
    </Card>
  );
}
