import { codeFormSchema, type Challenge } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@rumbu/contract/rules/sign-in';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { SubmitButton } from '@/components/common/submit-button';
import { IconDisc } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { verifyCode } from '@/services/auth';
import { AuthScreen } from './auth-screen';
import { CodeField } from './code-field';
import { ResendCodeButton } from './resend-code-button';

export interface EmailChallenge extends Challenge {
  email: string;
}

interface CodeStepProps {
  challenge: EmailChallenge;
  isNewMember?: boolean;
  onBack: () => void;
}

export function CodeStep({ challenge, isNewMember = false, onBack }: CodeStepProps): ReactNode {
  const { challengeToken, email } = challenge;
  const { startPinStep } = useSession();
  const form = useSchemaForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) =>
      startPinStep(await verifyCode(challengeToken, code), { isNewMember }),
  });
  const codeField = form.bindField('code');

  const submitCode = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (codeField.value.length === CODE_LENGTH) submitCode();
  }, [codeField.value]);

  return (
    <AuthScreen
      graphic={<IconDisc icon="mail" size={64} />}
      title="Check your email"
      message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      onBack={onBack}
    >
      <CodeField {...codeField} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label="Continue" size="large" />
      <ResendCodeButton
        challengeToken={challengeToken}
        codeError={codeField.error}
        onResent={form.resetForm}
      />
    </AuthScreen>
  );
}
