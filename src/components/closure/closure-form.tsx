import { closureInputSchema, type ClosureStatus } from '@rumbu/contract/api/closure';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { DiscardGuard } from '@/components/common/discard-guard';
import type { PageHeaderProps } from '@/components/common/page-header';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/common/submit-button';
import { Banner, Card, Text, TextField } from '@/components/ui';
import { requestClosure } from '@/services/closure';
import { ClosureBlockers } from './closure-blockers';

export function ClosureForm({
  header,
  status,
}: {
  header: PageHeaderProps;
  status: ClosureStatus;
}): ReactNode {
  const form = useSchemaForm({
    schema: closureInputSchema,
    initialValues: { reason: '' },
    onSubmit: requestClosure,
  });
  const declineReason = status.latestRequest?.declineReason;
  const footer = (
    <SubmitButton form={form} label="Ask to close my account" tone="danger" size="large" />
  );
  return (
    <Screen {...header} footer={footer}>
      {declineReason ? (
        <Banner tone="warning" title="Your last request was declined" message={declineReason} />
      ) : null}
      <Card>
        <Text variant="section">What closing means</Text>
        <Text tone="muted">
          We close your account once it is empty. You can then no longer sign in, your schedules
          stop and your saved cards are removed.
        </Text>
        <Text tone="muted">
          We keep your pension records. Download any statement you need first. You can cancel until
          the account is closed.
        </Text>
      </Card>
      <ClosureBlockers blockers={status.blockers} />
      <TextField label="Why are you leaving? (optional)" multiline {...form.bindField('reason')} />
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
