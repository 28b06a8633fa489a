import { groupThousands } from '@rumbu/contract';
import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';

export interface Figure {
  label: string;
  value: ReactNode;
  caption?: string;
  tone?: Tone;
}

/** A wrapping row of tiles, each with one large value. */
export function Figures({ items }: { items: readonly Figure[] }): ReactNode {
  return (
    <dl className="figures">
      {items.map(({ label, value, caption, tone }) => (
        <div key={label} className="card figure">
          <dt className="capitals">{label}</dt>
          <dd className="figure-value" data-tone={tone}>
            {typeof value === 'number' ? groupThousands(String(value)) : value}
          </dd>
          {caption && <dd className="caption">{caption}</dd>}
        </div>
      ))}
    </dl>
  );
}
