import { codeFormSchema, loginSchema } from '@rumbu/contract/api/credentials';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { useState, type ReactNode } from 'react';
import { callApi } from '../api';
import { Button, ButtonLink, ErrorBanner, Form, Inline, TextField } from '../kit';
import { startSession } from '../shell/session';
import { CodeForm, type CodeStepProps, type SentCode } from './code-form';
import { SignedOutLayout } from './signed-out-layout';

function PasswordStep({ onCodeSent }: { onCodeSent: (sentCode: SentCode) => void }): ReactNode {
  const form = useSchemaForm({
    schema: loginSchema,
    initialValues: { email: '', password: '' },
    async onSubmit(body) {
      onCodeSent({ email: body.email, challenge: await callApi(staffAuthApi.login, { body }) });
    },
  });
  return (
    <SignedOutLayout title="Sign in" description="Enter your password, then a code that we email.">
      <Form onSubmit={form.submitForm}>
        <TextField
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus
          {...form.bindField('email')}
        />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          {...form.bindField('password')}
        />
        <ErrorBanner error={form.submitError} />
        <Button type="submit" label="Continue" variant="gradient" isBusy={form.isSubmitting} />
        <Inline justify="between">
          <ButtonLink to="/activate" label="Activate your account" variant="text" size="small" />
          <ButtonLink to="/reset-password" label="Forgot password?" variant="text" size="small" />
        </Inline>
      </Form>
    </SignedOutLayout>
  );
}

function CodeStep({ email, ...step }: CodeStepProps): ReactNode {
  const form = useSchemaForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async onSubmit({ code }) {
      startSession(await callApi(staffAuthApi.verifyCode, { body: { ...step.challenge, code } }));
    },
  });
  return (
    <SignedOutLayout title="Check your email" description={`We sent a code to ${email}.`}>
      <CodeForm {...step} form={form} codeField={form.bindField('code')} submitLabel="Sign in" />
    </SignedOutLayout>
  );
}

export function SignInPage(): ReactNode {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  if (!sentCode) return <PasswordStep onCodeSent={setSentCode} />;
  return <CodeStep {...sentCode} onBack={() => setSentCode(null)} />;
}
