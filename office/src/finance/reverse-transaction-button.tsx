import type { ReactNode } from 'react';
import { ButtonLink } from '../kit';

/** Opens the Reversals page on the transaction with this `reference`. */
export function ReverseTransactionButton({ reference }: { reference: string }): ReactNode {
  return (
    <ButtonLink
      label="Reverse"
      variant="text"
      tone="danger"
      size="small"
      to={`/reversals?reference=${encodeURIComponent(reference)}`}
    />
  );
}
