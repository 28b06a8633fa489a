import { passwordCodeRequestSchema, setPasswordFormSchema } from '@rumbu/contract/api/credentials';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { callApi } from '../api';
import { Button, ButtonLink, ErrorBanner, Form, TextField } from '../kit';
import { startSession } from '../shell/session';
import { CodeForm, type CodeStepProps, type SentCode } from './code-form';
import { NewPasswordField } from './new-password-field';
import { SignedOutLayout } from './signed-out-layout';

interface Heading {
  title: string;
  description: string;
}

function EmailStep({
  onCodeSent,
  ...heading
}: Heading & { onCodeSent: (sentCode: SentCode) => void }): ReactNode {
  const form = useSchemaForm({
    schema: passwordCodeRequestSchema,
    initialValues: { email: '' },
    async onSubmit(body) {
      onCodeSent({ ...body, challenge: await callApi(staffAuthApi.requestPasswordCode, { body }) });
    },
  });
  return (
    <SignedOutLayout {...heading}>
      <Form onSubmit={form.submitForm}>
        <TextField
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus
          {...form.bindField('email')}
        />
        <ErrorBanner error={form.submitError} />
        <Button type="submit" label="Send code" variant="gradient" isBusy={form.isSubmitting} />
        <ButtonLink to="/" label="Back to sign in" variant="text" size="small" />
      </Form>
    </SignedOutLayout>
  );
}

function NewPasswordStep({ email, ...step }: CodeStepProps): ReactNode {
  const navigate = useNavigate();
  const form = useSchemaForm({
    schema: setPasswordFormSchema,
    initialValues: { code: '', password: '' },
    async onSubmit(values) {
      const body = { ...step.challenge, ...values };
      startSession(await callApi(staffAuthApi.setPassword, { body }));
      await navigate('/', { replace: true });
    },
  });
  return (
    <SignedOutLayout
      title="Choose your password"
      description={`If an administrator invited or reset ${email}, we have sent a code to it.`}
    >
      <CodeForm
        {...step}
        form={form}
        codeField={form.bindField('code')}
        submitLabel="Save and sign in"
      >
        <NewPasswordField {...form.bindField('password')} />
      </CodeForm>
    </SignedOutLayout>
  );
}

function SetPasswordFlow(heading: Heading): ReactNode {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  if (!sentCode) return <EmailStep {...heading} onCodeSent={setSentCode} />;
  return <NewPasswordStep {...sentCode} onBack={() => setSentCode(null)} />;
}

export function ActivatePage(): ReactNode {
  return (
    <SetPasswordFlow
      title="Activate your account"
      description="Enter the email that your invitation came to."
    />
  );
}

export function ResetPasswordPage(): ReactNode {
  return (
    <SetPasswordFlow
      title="Reset your password"
      description="First ask an administrator to start the reset. Then enter your email here."
    />
  );
}
