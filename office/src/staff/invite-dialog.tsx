import { inviteeSchema } from '@rumbu/contract/staff/users';
import type { ReactNode } from 'react';
import { UserPlus } from 'react-feather';
import { FormDialog, TextField, type ButtonAppearance } from '../kit';

interface InviteDialogProps {
  trigger: ButtonAppearance;
  description: string;
  onSubmit: (invitee: { fullName: string; email: string }) => Promise<unknown>;
}

export function InviteDialog({ trigger, ...dialog }: InviteDialogProps): ReactNode {
  return (
    <FormDialog
      {...dialog}
      trigger={{ icon: UserPlus, ...trigger }}
      title={trigger.label}
      schema={inviteeSchema}
      initialValues={{ fullName: '', email: '' }}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
    >
      {(form) => (
        <>
          <TextField label="Full name" {...form.bindField('fullName')} />
          <TextField label="Email" type="email" {...form.bindField('email')} />
        </>
      )}
    </FormDialog>
  );
}
