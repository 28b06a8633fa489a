import { useEffect, type ReactNode } from 'react';
import type { PaymentViewProps } from '@/device/types';

/** A frame stands in for the web view. The gateway stand-in's page posts the address it ends on. */
export function PaymentView({ paymentUrl, returnUrl, onReturn }: PaymentViewProps): ReactNode {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<unknown>): void {
      if (typeof data === 'string' && data.startsWith(returnUrl)) onReturn();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return <iframe title="Card payment" src={paymentUrl} style={{ flex: 1, border: 0 }} />;
}
