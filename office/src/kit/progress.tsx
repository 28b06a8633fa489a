import type { ReactNode } from 'react';

interface ProgressProps {
  label: string;
  caption?: string;
  /** From 0 to 1. Without it, the bar shows work of unknown length. */
  value?: number;
}

export function Progress({ label, caption, value }: ProgressProps): ReactNode {
  return (
    <div className="field" role="status">
      <span className="field-label">{label}</span>
      <progress className="progress" aria-label={label} value={value} />
      {caption && <p className="caption">{caption}</p>}
    </div>
  );
}
