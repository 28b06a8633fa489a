import { formatDate } from '@rumbu/contract';
import type { ClosureRequest } from '@rumbu/contract/api/closure';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card, ErrorBanner, MessageView, showNotice } from '@/components/ui';
import { cancelClosure } from '@/services/closure';

export function OpenClosureRequest({ request }: { request: ClosureRequest }): ReactNode {
  const {
    mutate: cancelRequest,
    error,
    isPending,
  } = useMutation({
    mutationFn: cancelClosure,
    onSuccess: () => showNotice('Your account stays open.'),
  });
  return (
    <>
      <Card>
        <MessageView
          icon="clock"
          tone="info"
          title="We have your request"
          message={`You asked on ${formatDate(request.createdAt)}. We will email you when your account is closed.`}
          action={{ label: 'Keep my account', isBusy: isPending, onPress: cancelRequest }}
        />
      </Card>
      <ErrorBanner error={error} onRetry={cancelRequest} />
    </>
  );
}
