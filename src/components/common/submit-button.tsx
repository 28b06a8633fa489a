import type { SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { Button, ErrorBanner, type ButtonProps } from '@/components/ui';

interface SubmitButtonProps extends Omit<ButtonProps, 'isBusy' | 'onPress'> {
  form: Pick<SchemaForm<unknown>, 'isSubmitting' | 'submitError' | 'submitForm'>;
}

/** A form's button, below the error of its last submission. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
