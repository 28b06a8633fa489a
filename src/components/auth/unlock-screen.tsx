import { MAX_PIN_FAILURES } from '@rumbu/contract/rules/sign-in';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Avatar, Banner, Button, DialogHost, Inline, Text } from '@/components/ui';
import { useCurrentUser, useSession } from '@/contexts/session';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useBiometricKind } from '@/hooks/use-biometric-kind';
import { usePinAttempt } from '@/hooks/use-pin-attempt';
import { AuthScreen } from './auth-screen';
import { BIOMETRIC_LABELS } from './biometric-labels';
import { PinFeedback } from './pin-feedback';
import { PinPad } from './pin-pad';
import { SignOutDialog } from './sign-out-dialog';

export function UnlockScreen(): ReactNode {
  const { fullName, role } = useCurrentUser();
  const { current, lockReason, isBiometricsEnabled, unlockWithPin, unlockWithBiometrics } =
    useSession();
  const biometricKind = useBiometricKind();
  const attempt = usePinAttempt();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isLastTry = current?.pinFailureCount === MAX_PIN_FAILURES - 1;
  // By default, the back button would close the covered screen.
  useAndroidBackButton(() => BackHandler.exitApp());

  // Only at launch: after an idle lock, a face in front of the phone would undo the lock at once.
  const promptBiometricsAtLaunch = useEffectEvent(() => {
    if (isBiometricsEnabled && lockReason === 'launch') attempt.startAttempt(unlockWithBiometrics);
  });
  useEffect(() => promptBiometricsAtLaunch(), []);

  return (
    <>
      {lockReason === 'expired' && (
        <Banner variant="strip" icon="clock" message="Your session expired. Unlock to continue." />
      )}
      <AuthScreen
        graphic={<Avatar fullName={fullName} size={64} />}
        title="Unlock Rumbu"
        message={`Welcome back, ${fullName.split(' ')[0]}. Enter your PIN.`}
      >
        <PinPad
          isBusy={attempt.isBusy}
          onComplete={(pin) => attempt.startAttempt(() => unlockWithPin(pin))}
        >
          <PinFeedback attempt={attempt} />
          {isLastTry && !attempt.error && !attempt.isBusy && (
            <Text variant="strong" tone="warning" align="center">
              One more wrong try signs you out.
            </Text>
          )}
        </PinPad>
        <Inline justify="center">
          {isBiometricsEnabled && biometricKind && (
            <Button
              {...BIOMETRIC_LABELS[biometricKind]}
              variant="outline"
              isDisabled={attempt.isBusy}
              onPress={() => attempt.startAttempt(unlockWithBiometrics)}
            />
          )}
          <Button
            label="Forgot PIN, or not you?"
            variant="text"
            onPress={() => setIsDialogOpen(true)}
          />
        </Inline>
      </AuthScreen>
      {isDialogOpen && (
        <View style={StyleSheet.absoluteFill}>
          <DialogHost>
            <SignOutDialog
              message="Sign in again with your email and password. You can then choose a new PIN."
              warning={
                role === 'agent'
                  ? 'Signing in needs the internet. Unsent work stays on this phone until then.'
                  : undefined
              }
              onClose={() => setIsDialogOpen(false)}
            />
          </DialogHost>
        </View>
      )}
    </>
  );
}
