import type { Challenge } from '@rumbu/contract/api/credentials';
import type { FieldBinding, SchemaForm } from '@rumbu/contract/react/use-schema-form';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@rumbu/contract/rules/sign-in';
import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { Button, ErrorBanner, Form, Inline, TextField, useToast } from '../kit';

export interface CodeStepProps {
  challenge: Challenge;
  email: string;
  onBack: () => void;
}

export type SentCode = Omit<CodeStepProps, 'onBack'>;

interface CodeFormProps extends Omit<CodeStepProps, 'email'> {
  form: Pick<SchemaForm<unknown>, 'submitForm' | 'submitError' | 'isSubmitting'>;
  codeField: FieldBinding<string>;
  submitLabel: string;
  /** Fields that follow the code. */
  children?: ReactNode;
}

export function CodeForm(props: CodeFormProps): ReactNode {
  const { challenge, form, codeField, submitLabel, onBack, children } = props;
  const showToast = useToast();
  const resend = useMutation({
    mutationFn: () => callApi(staffAuthApi.resendCode, { body: challenge }),
    onSuccess: () => showToast('We sent a new code.'),
  });
  return (
    <Form onSubmit={form.submitForm}>
      <TextField
        label="Code"
        help={`${CODE_LENGTH} digits. It expires after ${CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...codeField}
      />
      {children}
      <ErrorBanner error={form.submitError ?? resend.error} />
      <Button type="submit" label={submitLabel} variant="gradient" isBusy={form.isSubmitting} />
      <Inline justify="between">
        <Button label="Go back" variant="text" size="small" onClick={onBack} />
        <Button
          label="Resend code"
          variant="text"
          size="small"
          isBusy={resend.isPending}
          onClick={resend.mutate}
        />
      </Inline>
    </Form>
  );
}
