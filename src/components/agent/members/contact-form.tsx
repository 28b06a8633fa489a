import { formatPhone } from '@rumbu/contract';
import { contactDetailsSchema, type MemberDetail } from '@rumbu/contract/api/agent-members';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/common/form-screen';
import { EmailField, showNotice, TextField } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { correctContactDetails } from '@/services/agent-members';

export const CONTACT_FORM_TITLE = 'Contact details';

export function ContactForm({ member }: { member: MemberDetail }): ReactNode {
  const closeScreen = useCloseScreen();
  const form = useSchemaForm({
    schema: contactDetailsSchema,
    initialValues: { email: member.activationEmail ?? '', phone: formatPhone(member.phone ?? '') },
    async onSubmit(contactDetails) {
      await correctContactDetails(member.id, contactDetails);
      void invalidateServerData();
      showNotice('Contact details saved');
      closeScreen();
    },
  });
  return (
    <FormScreen
      overline={member.fullName}
      title={CONTACT_FORM_TITLE}
      form={form}
      submitLabel="Save"
    >
      <EmailField
        label="Email"
        help="A new address gets the activation email again."
        autoComplete="off"
        {...form.bindField('email')}
      />
      <TextField
        label="Phone number"
        icon="phone"
        inputMode="tel"
        autoComplete="off"
        {...form.bindField('phone')}
      />
    </FormScreen>
  );
}
