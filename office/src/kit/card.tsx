import { useId, type ReactNode } from 'react';
import { Inline } from './layout';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, description, actions, children }: CardProps): ReactNode {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={title && titleId}>
      {title && (
        <div className="card-header">
          <div className="header-text">
            <h2 id={titleId}>{title}</h2>
            {description && <p className="caption">{description}</p>}
          </div>
          {actions && <Inline>{actions}</Inline>}
        </div>
      )}
      <div className="card-body">{children}</div>
    </section>
  );
}
