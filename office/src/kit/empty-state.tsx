import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { Inbox, type Icon } from 'react-feather';
import { IconDisc } from './icon-disc';

export interface EmptyStateProps {
  icon?: Icon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({
  icon = Inbox,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <div className="card message" role={tone === 'danger' ? 'alert' : undefined}>
      <IconDisc icon={icon} tone={tone} size="large" />
      <strong>{title}</strong>
      {message && <p className="muted">{message}</p>}
      {action}
    </div>
  );
}
