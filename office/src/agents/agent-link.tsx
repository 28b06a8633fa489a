import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function AgentLink({ id, fullName }: { id: string; fullName: string }): ReactNode {
  return <Link to={`/agents/${id}`}>{fullName}</Link>;
}
