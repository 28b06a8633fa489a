import type { ReactNode } from 'react';

export interface Detail {
  label: string;
  value: ReactNode;
}

/** An item whose value is null, undefined or false is left out. */
export function DetailList({ items }: { items: readonly Detail[] }): ReactNode {
  const visibleItems = items.filter(
    ({ value }) => value !== null && value !== undefined && value !== false,
  );
  return (
    <dl className="detail-list">
      {visibleItems.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
