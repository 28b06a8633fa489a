import { useState, type ReactNode } from 'react';
import { ConfirmPinStep } from '@/components/auth/confirm-pin-step';
import { NewPinStep } from '@/components/auth/new-pin-step';
import { useSession } from '@/contexts/session';

export default function PinScreen(): ReactNode {
  const { pending, signOut } = useSession();
  const [isReplacing, setIsReplacing] = useState(false);
  if (!pending) return null;
  if (!pending.hasPin) return <NewPinStep onBack={() => void signOut()} />;
  if (isReplacing) return <NewPinStep onBack={() => setIsReplacing(false)} />;
  return <ConfirmPinStep onReplace={() => setIsReplacing(true)} />;
}
