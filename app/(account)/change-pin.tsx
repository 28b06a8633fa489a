import { changePinSchema, pinSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import {
  CredentialFormScreen,
  reportCredentialChange,
} from '@/components/auth/credential-form-screen';
import { PinField } from '@/components/auth/pin-field';
import { useSession } from '@/contexts/session';
import { useCloseScreen } from '@/hooks/use-close-screen';

const formSchema = changePinSchema
  .extend({ repeatedPin: pinSchema })
  .refine(({ newPin, repeatedPin }) => newPin === repeatedPin, {
    path: ['repeatedPin'],
    error: 'The two PINs are different.',
  });

export default function ChangePinScreen(): ReactNode {
  const { changePin } = useSession();
  const closeScreen = useCloseScreen();
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: { pin: '', newPin: '', repeatedPin: '' },
    async onSubmit({ pin, newPin }) {
      await changePin({ pin, newPin });
      reportCredentialChange('PIN');
      closeScreen();
    },
  });
  return (
    <CredentialFormScreen credential="PIN" form={form}>
      <PinField label="Current PIN" {...form.bindField('pin')} />
      <PinField
        label="New PIN"
        help="6 digits that are hard to guess."
        {...form.bindField('newPin')}
      />
      <PinField
        label="Repeat new PIN"
        onSubmitEditing={form.submitForm}
        {...form.bindField('repeatedPin')}
      />
    </CredentialFormScreen>
  );
}
