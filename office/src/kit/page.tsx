import type { ReactNode } from 'react';
import { ChevronLeft } from 'react-feather';
import { Link } from 'react-router';
import { Inline } from './layout';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** The list that a detail page belongs to. */
  back?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

/** The page header, above `children` stacked with even gaps. */
export function Page({ title, description, back, actions, children }: PageProps): ReactNode {
  return (
    <div className="page">
      {/* A detail page's title can be a person's name, which must stay out of browser history. */}
      <title>{`${back?.label ?? title} · Rumbu back office`}</title>
      <header className="page-header">
        {back && (
          <Link to={back.to} className="icon-button" aria-label={`Back to ${back.label}`}>
            <ChevronLeft size={20} aria-hidden />
          </Link>
        )}
        <div className="header-text">
          {back && <p className="capitals">{back.label}</p>}
          <h1>{title}</h1>
          {description && <p className="muted">{description}</p>}
        </div>
        {actions && <Inline>{actions}</Inline>}
      </header>
      {children}
    </div>
  );
}
