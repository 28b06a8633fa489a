import type { ReactNode } from 'react';
import { Mark, Wordmark } from '../shell/wordmark';

interface SignedOutLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SignedOutLayout({ title, description, children }: SignedOutLayoutProps): ReactNode {
  return (
    <div className="signed-out">
      <title>{`${title} · Rumbu back office`}</title>
      <aside className="headline-card">
        <Mark />
        <p className="headline-figure">The back office</p>
        <p>For administrators and employers. Members and agents use the Rumbu app.</p>
      </aside>
      <main>
        <Wordmark />
        <div className="header-text">
          <h1>{title}</h1>
          <p className="muted">{description}</p>
        </div>
        {children}
      </main>
    </div>
  );
}
