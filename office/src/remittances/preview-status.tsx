import { formatCount, formatMonth } from '@rumbu/contract';
import type { RemittancePreview } from '@rumbu/contract/staff/remittances';
import type { ReactNode } from 'react';
import { Banner, Button, ButtonLink } from '../kit';

interface PreviewStatusProps {
  preview: RemittancePreview;
  month: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

function describeRepetition(
  { identicalRemittance, repeatedMemberCount }: RemittancePreview,
  month: string,
): string | null {
  if (repeatedMemberCount > 0) {
    return `Another remittance for ${formatMonth(month)} already includes ${formatCount(repeatedMemberCount, 'person', 'people')} from this file. Submit only if you mean to pay again.`;
  }
  if (!identicalRemittance) return null;
  return `The people and amounts are the same as for ${formatMonth(identicalRemittance.month)}. Check that you chose the right file and month.`;
}

/** Says whether the previewed file can be submitted, and offers the next step. */
export function PreviewStatus({
  preview,
  month,
  isSubmitting,
  onSubmit,
}: PreviewStatusProps): ReactNode {
  const { problems, identicalRemittance } = preview;
  if (problems.length > 0) {
    return (
      <Banner
        tone="danger"
        title="This file cannot be submitted yet"
        message="Correct or remove the lines below, then choose the file again."
      />
    );
  }
  if (identicalRemittance?.month === month) {
    return (
      <Banner
        title="You have already sent this"
        message={`Remittance ${identicalRemittance.reference} has the same people and amounts for ${formatMonth(month)}.`}
        action={
          <ButtonLink
            to={`/remittances/${identicalRemittance.id}`}
            label="Open it"
            variant="gradient"
          />
        }
      />
    );
  }
  const warning = describeRepetition(preview, month);
  return (
    <Banner
      tone={warning ? 'warning' : 'success'}
      title={`Ready to submit for ${formatMonth(month)}`}
      message={warning ?? 'Next, you get the account to pay into and a reference to quote.'}
      action={
        <Button
          label="Submit remittance"
          variant="gradient"
          isBusy={isSubmitting}
          onClick={onSubmit}
        />
      }
    />
  );
}
