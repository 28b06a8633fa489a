import type { ReactNode } from 'react';

/** `value` runs from 0 to 1. Without it, the bar shows work of unknown length. */
export function Progress({ label, value }: { label: string; value?: number }): ReactNode {
  return (
    <label className="field">
      <span className="field-label">{label}</span>
      <progress className="progress" value={value} />
    </label>
  );
}
