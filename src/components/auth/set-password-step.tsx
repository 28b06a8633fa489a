import { setPasswordFormSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/common/submit-button';
import { IconDisc } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { setPassword } from '@/services/auth';
import { AuthScreen } from './auth-screen';
import { CodeField } from './code-field';
import type { EmailChallenge } from './code-step';
import { NewPasswordField } from './new-password-field';
import { ResendCodeButton } from './resend-code-button';

interface SetPasswordStepProps {
  challenge: EmailChallenge;
  onBack: () => void;
}

export function SetPasswordStep({ challenge, onBack }: SetPasswordStepProps): ReactNode {
  const { startPinStep } = useSession();
  const form = useSchemaForm({
    schema: setPasswordFormSchema,
    initialValues: { code: '', password: '' },
    onSubmit: async (values) => startPinStep(await setPassword(challenge.challengeToken, values)),
  });
  const codeField = form.bindField('code');
  return (
    <AuthScreen
      graphic={<IconDisc icon="mail" size={64} />}
      title="Choose a password"
      message={`If ${challenge.email} has a Rumbu account, an email is on its way.`}
      onBack={onBack}
    >
      <CodeField {...codeField} />
      <NewPasswordField
        label="New password"
        {...form.bindField('password')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save password" size="large" />
      <ResendCodeButton
        challengeToken={challenge.challengeToken}
        codeError={codeField.error}
        onResent={() => form.resetForm({ ...form.values, code: '' })}
      />
    </AuthScreen>
  );
}
