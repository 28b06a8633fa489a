import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';

export interface StatusLabelProps {
  label: string;
  tone?: Tone;
}

export function StatusLabel({ label, tone = 'neutral' }: StatusLabelProps): ReactNode {
  return (
    <span className="status-label" data-tone={tone}>
      {label}
    </span>
  );
}
