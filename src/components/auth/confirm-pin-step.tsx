import { useState, type ReactNode } from 'react';
import { Button, IconDisc, QuestionDialog } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { usePinAttempt } from '@/hooks/use-pin-attempt';
import { AuthScreen } from './auth-screen';
import { PinFeedback } from './pin-feedback';
import { PinPad } from './pin-pad';
import { SecurityHoldNotice } from './security-hold-notice';

export function ConfirmPinStep({ onReplace }: { onReplace: () => void }): ReactNode {
  const { confirmPin, signOut } = useSession();
  const attempt = usePinAttempt();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <AuthScreen
      graphic={<IconDisc icon="lock" size={64} />}
      title="Enter your PIN"
      message="One last check that it is you."
      onBack={() => void signOut()}
    >
      <PinPad
        isBusy={attempt.isBusy}
        onComplete={(pin) => attempt.startAttempt(() => confirmPin(pin))}
      >
        <PinFeedback attempt={attempt} />
      </PinPad>
      <Button label="Forgot PIN?" variant="text" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <QuestionDialog
          icon="key"
          title="Replace your PIN?"
          message="Your other devices will be signed out."
          confirmLabel="Choose a new PIN"
          onConfirm={onReplace}
          onClose={() => setIsDialogOpen(false)}
        >
          <SecurityHoldNotice />
        </QuestionDialog>
      )}
    </AuthScreen>
  );
}
