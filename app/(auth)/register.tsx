import { registrationSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useState, type ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/auth-screen';
import { CodeStep, type EmailChallenge } from '@/components/auth/code-step';
import { ConsentField } from '@/components/auth/consent-field';
import { NewPasswordField } from '@/components/auth/new-password-field';
import { PersonalDetailsFields } from '@/components/auth/personal-details-fields';
import { DiscardGuard } from '@/components/common/discard-guard';
import { Button, ErrorBanner, IconDisc, Text, TextField } from '@/components/ui';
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
const FIELD_NAMES = registrationSchema.keyof().options;

export default function RegisterScreen(): ReactNode {
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);
  const form = useSchemaForm({
    schema: registrationSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: async (registration) =>
      setChallenge({ ...(await startRegistration(registration)), email: registration.email }),
  });
  // The form is taller than a phone, so the invalid field may be out of view.
  const hasFieldError = FIELD_NAMES.some((name) => form.bindField(name).error);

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
          <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
          <Button
            label="Create account"
            size="large"
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          {hasFieldError && (
            <Text variant="caption" tone="danger" align="center">
              Correct the details marked above to continue.
            </Text>
          )}
        </AuthScreen>
      )}
    </>
  );
}
