import { ADULT_AGE, formatDate } from '@rumbu/contract';
import { handoverRequestSchema, type Child } from '@rumbu/contract/api/children';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/common/submit-button';
import { Banner, Card, Text, TextField } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { requestHandover } from '@/services/children';

function HandoverForm({ child }: { child: Child }): ReactNode {
  const rejectReason = child.latestHandover?.rejectReason;
  const form = useSchemaForm({
    schema: handoverRequestSchema,
    initialValues: { memberNumber: '' },
    onSubmit: ({ memberNumber }) =>
      requestHandover(child.id, memberNumber).finally(invalidateServerData),
  });
  return (
    <Card>
      <Text role="heading" variant="section">
        Hand this pension over
      </Text>
      <Text tone="muted">
        {child.fullName} has turned {ADULT_AGE}. Ask them to register with Rumbu and verify their
        identity. We then move these savings to their own pension.
      </Text>
      {rejectReason ? (
        <Banner tone="warning" title="Your last request was rejected" message={rejectReason} />
      ) : null}
      <TextField
        {...form.bindField('memberNumber')}
        label="Their member number"
        help="It is on their Profile in the app."
        icon="hash"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Request handover" />
    </Card>
  );
}

/** The handover request or its outcome. Nothing for a child under 18. */
export function ChildHandover({ child }: { child: Child }): ReactNode {
  const { status, latestHandover, fullName } = child;
  if (status === 'handoverDue') return <HandoverForm child={child} />;
  if (!latestHandover) return null;
  if (status === 'handedOver') {
    return (
      <Banner
        tone="success"
        title="Handed over"
        message={`These savings now belong to ${fullName}.`}
      />
    );
  }
  return (
    <Banner
      icon="clock"
      title="Handover requested"
      message={`You asked on ${formatDate(latestHandover.createdAt)}. We will tell you both when it is done.`}
    />
  );
}
