import { CODE_EXPIRED_MESSAGE, CODE_RESEND_SECONDS } from '@rumbu/contract/rules/sign-in';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorBanner, showNotice, Text } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useCountdown } from '@/hooks/use-countdown';
import { resendCode } from '@/services/auth';

interface ResendCodeButtonProps {
  challengeToken: string;
  codeError: string | undefined;
  onResent: () => void;
}

export function ResendCodeButton(props: ResendCodeButtonProps): ReactNode {
  const { challengeToken, codeError, onResent } = props;
  const { remainingSeconds, restartCountdown } = useCountdown(CODE_RESEND_SECONDS);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => resendCode(challengeToken),
    onSuccess() {
      restartCountdown();
      onResent();
      showNotice('We sent a new code');
    },
  });

  if (remainingSeconds > 0 && codeError !== CODE_EXPIRED_MESSAGE) {
    return (
      <View style={styles.countdown}>
        <Text variant="caption" tone="muted" align="center">
          No email? Check spam, or ask again in {remainingSeconds}s.
        </Text>
      </View>
    );
  }
  return (
    <>
      <ErrorBanner error={error} onRetry={mutate} />
      <Button label="Resend code" variant="outline" isBusy={isPending} onPress={mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
