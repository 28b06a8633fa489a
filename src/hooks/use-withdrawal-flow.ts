import { ApiError, UserFacingError } from '@rumbu/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showNotice } from '@/components/ui';
import { invalidateServerData, queryClient } from '@/config/query-client';
import {
  createWithdrawalQuery,
  submitWithdrawal,
  WITHDRAWAL_OPERATION,
  type WithdrawalRequestBody,
} from '@/services/withdrawals';
import { useRequestJournal } from './use-request-journal';

export type WithdrawalStep =
  | { name: 'loading' }
  | { name: 'amount' | 'pin' | 'unresolved'; amount: string }
  | { name: 'submitted'; withdrawalId: string };

export interface WithdrawalFlow {
  step: WithdrawalStep;
  /** Why the last send or cancellation failed. */
  error: unknown;
  isSending: boolean;
  isCancelling: boolean;
  isCancelled: boolean;
  reviewAmount: (amount: string) => void;
  sendWithdrawal: (request: { amount: string; pin: string }) => Promise<unknown>;
  /** Resends the saved key, with the PIN if this screen still holds it. */
  retryWithdrawal: (amount: string) => void;
  /** Voids the saved key, if there is one, and returns to the amount. */
  cancelWithdrawal: (amount: string) => void;
}

function getStepAfterError(error: unknown): 'amount' | 'pin' | 'unresolved' {
  // The journal throws a UserFacingError only before it sends anything.
  if (error instanceof UserFacingError) return 'pin';
  if (error instanceof ApiError && error.recorded) return 'amount';
  if (error instanceof ApiError && error.fields.pin) return 'pin';
  return 'unresolved';
}

export function useWithdrawalFlow(): WithdrawalFlow {
  const journal = useRequestJournal<WithdrawalRequestBody>(WITHDRAWAL_OPERATION);
  const [step, setStep] = useState<WithdrawalStep | null>(null);

  const submission = useMutation({
    // The variables hold the PIN, which must not outlive the screen.
    gcTime: 0,
    mutationFn: ({ amount, pin }: { amount: string; pin?: string }) =>
      journal.sendRequest({ amount }, (request) => submitWithdrawal(request, pin)),
    onSuccess(withdrawal) {
      queryClient.setQueryData(createWithdrawalQuery(withdrawal.id).queryKey, withdrawal);
      setStep({ name: 'submitted', withdrawalId: withdrawal.id });
    },
    onError: (error, { amount }) => setStep({ name: getStepAfterError(error), amount }),
    onSettled: () => void invalidateServerData(),
  });

  const cancellation = useMutation({
    async mutationFn(amount: string) {
      submission.reset();
      const result = await journal.cancelRequest();
      if (result.outcome === 'completed')
        showNotice('This withdrawal had already reached us.', 'info');
      setStep(
        result.outcome === 'completed'
          ? { name: 'submitted', withdrawalId: result.recordId }
          : { name: 'amount', amount },
      );
    },
    onSuccess: () => void invalidateServerData(),
    onError: (_error, amount) => setStep({ name: 'unresolved', amount }),
  });

  function getInitialStep(): WithdrawalStep {
    const { unresolvedRequest } = journal;
    if (unresolvedRequest === undefined) return { name: 'loading' };
    if (unresolvedRequest === null) return { name: 'amount', amount: '' };
    return { name: 'unresolved', amount: unresolvedRequest.body.amount };
  }

  return {
    step: step ?? getInitialStep(),
    error:
      cancellation.submittedAt > submission.submittedAt ? cancellation.error : submission.error,
    isSending: submission.isPending,
    isCancelling: cancellation.isPending,
    isCancelled: cancellation.isSuccess,
    reviewAmount(amount) {
      submission.reset();
      cancellation.reset();
      setStep({ name: 'pin', amount });
    },
    sendWithdrawal: submission.mutateAsync,
    retryWithdrawal(amount) {
      setStep({ name: 'unresolved', amount });
      submission.mutate({ amount, pin: submission.variables?.pin });
    },
    cancelWithdrawal: cancellation.mutate,
  };
}
