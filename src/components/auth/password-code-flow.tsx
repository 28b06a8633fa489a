import { passwordCodeRequestSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { SubmitButton } from '@/components/common/submit-button';
import { EmailField, IconDisc, type IconName } from '@/components/ui';
import { requestPasswordCode } from '@/services/auth';
import { goBack } from '@/utils/navigation';
import { AuthScreen } from './auth-screen';
import type { EmailChallenge } from './code-step';
import { SetPasswordStep } from './set-password-step';

interface PasswordCodeFlowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes an email, then its code and a new password. Activation and reset differ only in words. */
export function PasswordCodeFlow({ icon, children, ...text }: PasswordCodeFlowProps): ReactNode {
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);
  const form = useSchemaForm({
    schema: passwordCodeRequestSchema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => setChallenge({ ...(await requestPasswordCode(email)), email }),
  });

  if (challenge) return <SetPasswordStep challenge={challenge} onBack={() => setChallenge(null)} />;
  return (
    <AuthScreen graphic={<IconDisc icon={icon} size={64} />} {...text} onBack={goBack}>
      <EmailField
        label="Email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.bindField('email')}
      />
      {children}
      <SubmitButton form={form} label="Send code" size="large" />
    </AuthScreen>
  );
}
