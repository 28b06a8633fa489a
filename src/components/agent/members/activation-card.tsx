import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, ErrorBanner, showNotice, Text } from '@/components/ui';
import { resendActivation } from '@/services/agent-members';

export function ActivationCard({
  memberId,
  email,
}: {
  memberId: string;
  email: string;
}): ReactNode {
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => resendActivation(memberId),
    onSuccess: () => showNotice(`Email sent to ${email}`),
  });
  return (
    <Card>
      <Text variant="strong">Sign-in not activated yet</Text>
      <Text tone="muted">
        The steps went to {email}. The member chooses their own password: never ask for it.
      </Text>
      <ErrorBanner error={error} onRetry={mutate} />
      <Button label="Resend email" variant="outline" isBusy={isPending} onPress={mutate} />
      <Button
        label="Correct contact details"
        variant="grey"
        onPress={() => router.push({ pathname: '/member-contact', params: { memberId } })}
      />
    </Card>
  );
}
