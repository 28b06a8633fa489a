import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/contexts/session';

export default function StartScreen(): ReactNode {
  const { current, isNewMember, clearNewMemberFlag } = useSession();
  const opensKyc = current !== null && isNewMember;
  useEffect(() => (opensKyc ? clearNewMemberFlag : undefined), [opensKyc, clearNewMemberFlag]);

  if (!current) return <Redirect href="/sign-in" />;
  if (opensKyc) return <Redirect href="/kyc" withAnchor />;
  return <Redirect href={current.user.role === 'agent' ? '/dashboard' : '/home'} />;
}
