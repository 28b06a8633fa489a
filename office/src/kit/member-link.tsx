import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useStaffUser } from '../shell/session';
import { TwoLine } from './layout';

interface MemberLinkProps {
  member: { id: string; fullName: string; memberNumber?: string | null };
}

/** The member's name and number. Only administrators can open the record, so only they get a link. */
export function MemberLink({ member }: MemberLinkProps): ReactNode {
  const { id, fullName, memberNumber } = member;
  const isAdministrator = useStaffUser().role === 'administrator';
  return (
    <TwoLine
      title={
        isAdministrator ? (
          <Link to={`/members/${id}`}>{fullName}</Link>
        ) : (
          <strong>{fullName}</strong>
        )
      }
      caption={memberNumber}
    />
  );
}
