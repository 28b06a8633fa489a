import { staffEmployersApi } from '@rumbu/contract/staff/employers';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { createQuery } from '../api';
import { Card, QueryView } from '../kit';

export function EmployersPanel({ memberId }: { memberId: string }): ReactNode {
  const employers = useQuery(createQuery(staffEmployersApi.listEmployers, { query: { memberId } }));
  return (
    <QueryView query={employers}>
      {({ items }) =>
        items.length > 0 && (
          <Card title="Linked employers">
            {items.map(({ id, name }) => (
              <Link key={id} to={`/employers/${id}`}>
                {name}
              </Link>
            ))}
          </Card>
        )
      }
    </QueryView>
  );
}
