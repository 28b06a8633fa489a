import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Row, Section, type RowProps } from '@/components/ui';
import { openRoute } from '@/utils/navigation';

export interface SectionLink extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  href: Href;
}

interface LinkSectionProps extends PropsWithChildren {
  title: string;
  links: readonly SectionLink[];
}

/** A captioned card of rows that open screens. `children` are extra rows after them. */
export function LinkSection({ title, links, children }: LinkSectionProps): ReactNode {
  return (
    <Section title={title}>
      <Card variant="rows">
        {links.map(({ href, ...rowProps }) => (
          <Row key={rowProps.title} {...rowProps} onPress={() => openRoute(href)} />
        ))}
        {children}
      </Card>
    </Section>
  );
}
