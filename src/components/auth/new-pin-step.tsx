import { UserFacingError } from '@rumbu/contract';
import { newPinSchema } from '@rumbu/contract/api/auth';
import { useState, type ReactNode } from 'react';
import { IconDisc } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { usePinAttempt } from '@/hooks/use-pin-attempt';
import { AuthScreen } from './auth-screen';
import { PinFeedback } from './pin-feedback';
import { PinPad } from './pin-pad';

export function NewPinStep({ onBack }: { onBack: () => void }): ReactNode {
  const { setPin } = useSession();
  const attempt = usePinAttempt();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  function acceptFirstEntry(pin: string): void {
    const [issue] = newPinSchema.safeParse(pin).error?.issues ?? [];
    if (issue) throw new UserFacingError(issue.message);
    setFirstEntry(pin);
  }

  function acceptSecondEntry(pin: string): Promise<void> {
    if (pin === firstEntry) return setPin(pin);
    setFirstEntry(null);
    throw new UserFacingError('The two PINs were different. Please start again.');
  }

  const acceptEntry = firstEntry ? acceptSecondEntry : acceptFirstEntry;
  return (
    <AuthScreen
      graphic={<IconDisc icon={firstEntry ? 'check' : 'lock'} size={64} />}
      title={firstEntry ? 'Confirm your PIN' : 'Choose a PIN'}
      message={firstEntry ? 'Type the same 6 digits again.' : 'These 6 digits will unlock Rumbu.'}
      onBack={firstEntry ? () => setFirstEntry(null) : onBack}
    >
      <PinPad
        isBusy={attempt.isBusy}
        onComplete={(pin) => attempt.startAttempt(() => acceptEntry(pin))}
      >
        <PinFeedback attempt={attempt} />
      </PinPad>
    </AuthScreen>
  );
}
