import { registrationSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useState, type ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/auth-screen';
import { CodeStep, type EmailChallenge } from '@/components/auth/code-step';
import { ConsentField } from '@/components/auth/consent-field';
import { NewPasswordField } from '@/components/auth/new-password-field';
import { PersonalDetailsFields } from '@/components/auth/personal-details-fields';
import { DiscardGuard } from '@/components/common/discard-guard';
import { SubmitButton } from '@/components/common/submit-button';
import { IconDisc, TextField } from '@/components/ui';
import { startRegistration } from '@/services/auth';
import { goBack } from '@/utils/navigation';

const INITIAL_VALUES = {
  fullName: '',
  email: '',
  phone: '',
  dateOfBirth: '',
  password: '',
  referralCode: '',
  hasConsented: false,
};

export default function RegisterScreen(): ReactNode {
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);
  const form = useSchemaForm({
    schema: registrationSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: async (registration) =>
      setChallenge({ ...(await startRegistration(registration)), email: registration.email }),
  });
  const footer = (
    <>
      <SubmitButton form={form} label="Create account" size="large" />
    </>
  );

  return (
    <>
      <DiscardGuard hasUnsavedChanges={form.isDirty} />
      {challenge ? (
        <CodeStep challenge={challenge} isNewMember onBack={() => setChallenge(null)} />
      ) : (
        <AuthScreen
          graphic={<IconDisc icon="user-plus" size={64} />}
          title="Create your account"
          message="Keep your national ID nearby for the next step."
          footer={footer}
          onBack={goBack}
        >
          <PersonalDetailsFields bindField={form.bindField} />
          <NewPasswordField label="Password" {...form.bindField('password')} />
          <TextField
            label="Referral code (optional)"
            icon="gift"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            {...form.bindField('referralCode')}
          />
          <ConsentField {...form.bindField('hasConsented')} />
        </AuthScreen>
      )}
    </>
  );
}
