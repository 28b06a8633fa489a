import type { NewPayment } from '@rumbu/contract/api/payments';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateServerData, queryClient } from '@/config/query-client';
import { createPayment, createPaymentQuery } from '@/services/payments';
import { useRequestJournal } from './use-request-journal';

export interface PaymentFlow {
  /** `loading` until the journal is read. `unresolved` while a request has had no reply. */
  step:
    | { name: 'loading' | 'form' }
    | { name: 'unresolved'; newPayment: NewPayment }
    | { name: 'payment'; paymentId: string };
  isSending: boolean;
  sendError: unknown;
  /** Never rejects: a failure becomes `sendError`. The unresolved request keeps its key. */
  sendPayment: (newPayment: NewPayment) => Promise<unknown>;
  /** Shows the payment instead if the request did reach the server. */
  cancelRequest: () => Promise<void>;
  returnToForm: () => void;
}

/** The state of paying by card, from the first request to the result. */
export function usePaymentFlow(initialPaymentId?: string): PaymentFlow {
  const journal = useRequestJournal<NewPayment>('payment');
  const [paymentId, setPaymentId] = useState(initialPaymentId);
  const sending = useMutation({
    mutationFn: (newPayment: NewPayment) => journal.sendRequest(newPayment, createPayment),
    onSuccess(payment) {
      void invalidateServerData();
      queryClient.setQueryData(createPaymentQuery(payment.id).queryKey, payment);
    },
    onSettled: (payment) => setPaymentId(payment?.id),
  });

  function getStep(): PaymentFlow['step'] {
    const { unresolvedRequest } = journal;
    if (paymentId) return { name: 'payment', paymentId };
    if (unresolvedRequest) return { name: 'unresolved', newPayment: unresolvedRequest.body };
    return { name: unresolvedRequest === null ? 'form' : 'loading' };
  }

  return {
    step: getStep(),
    isSending: sending.isPending,
    sendError: sending.error,
    sendPayment: (newPayment) => sending.mutateAsync(newPayment).catch(() => undefined),
    async cancelRequest() {
      const result = await journal.cancelRequest();
      sending.reset();
      if (result.outcome !== 'completed') return;
      void invalidateServerData();
      setPaymentId(result.recordId);
    },
    returnToForm: () => setPaymentId(undefined),
  };
}
