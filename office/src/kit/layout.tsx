import type { ReactNode } from 'react';

interface LayoutProps {
  children: ReactNode;
}

export function Stack({ children }: LayoutProps): ReactNode {
  return <div className="stack">{children}</div>;
}

export function Inline({
  justify,
  children,
}: LayoutProps & { justify?: 'end' | 'between' }): ReactNode {
  return (
    <div className="inline" data-justify={justify}>
      {children}
    </div>
  );
}

/** A row of filters above a table. */
export function Toolbar({ children }: LayoutProps): ReactNode {
  return <div className="toolbar">{children}</div>;
}

/** Two columns that stack on a narrow page. With `layout="aside"`, the second is narrower. */
export function Columns({ layout, children }: LayoutProps & { layout?: 'aside' }): ReactNode {
  return (
    <div className="columns" data-layout={layout}>
      {children}
    </div>
  );
}

/** A value over a muted caption, for table cells. */
export function TwoLine({ title, caption }: { title: ReactNode; caption?: ReactNode }): ReactNode {
  return (
    <span className="two-line">
      <span>{title}</span>
      {caption && <span className="caption">{caption}</span>}
    </span>
  );
}
