import type { SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { DiscardGuard } from './discard-guard';
import { Screen, type ScreenProps } from './screen';
import { SubmitButton } from './submit-button';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: Pick<SchemaForm<unknown>, 'isDirty' | 'isSubmitting' | 'submitError' | 'submitForm'>;
  submitLabel: string;
}

/** A screen with one form: its pinned button, its error and the question before discarding it. */
export function FormScreen({
  form,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  const footer = <SubmitButton form={form} label={submitLabel} size="large" />;
  return (
    <Screen {...screenProps} footer={footer}>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
      {children}
    </Screen>
  );
}
