import { invitationSchema, MAX_INVITATIONS_PER_DAY } from '@rumbu/contract/api/referrals';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { DiscardGuard } from '@/components/common/discard-guard';
import { SubmitButton } from '@/components/common/submit-button';
import { Card, EmailField, showNotice } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { inviteFriend } from '@/services/referrals';

export function InvitationForm(): ReactNode {
  const form = useSchemaForm({
    schema: invitationSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await inviteFriend(email);
      form.resetForm();
      showNotice('Invitation sent');
      await invalidateServerData();
    },
  });
  return (
    <Card>
      <EmailField
        {...form.bindField('email')}
        label="Friend’s email"
        help={`We email them your code once. Up to ${MAX_INVITATIONS_PER_DAY} a day.`}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} variant="outline" icon="send" label="Send invitation" />
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Card>
  );
}
