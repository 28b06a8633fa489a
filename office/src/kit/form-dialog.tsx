import { emptySchema, reasonInputSchema } from '@rumbu/contract';
import { useSchemaForm, type SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { invalidateServerData } from '../api';
import { ErrorBanner } from './banner';
import { Button, type ButtonAppearance } from './button';
import { Dialog, type DialogProps } from './dialog';
import { TextAreaField } from './fields';
import { Form } from './form';
import { Inline } from './layout';
import { useToast } from './toast';

const reasonFormSchema = z.object({ reason: reasonInputSchema });

interface ActionDialogProps extends Pick<DialogProps, 'title' | 'description'> {
  /** The button that opens the dialog. */
  trigger: ButtonAppearance & { disabled?: boolean };
  submitLabel: string;
  /** The default is "Cancel". */
  dismissLabel?: string;
  tone?: 'primary' | 'danger';
  /** Shown as a toast once `onSubmit` resolves. */
  successMessage?: string;
}

interface FormDialogProps<Values, Output> extends ActionDialogProps {
  schema: z.ZodType<Output>;
  initialValues: Values;
  onSubmit: (output: Output) => Promise<unknown>;
  children: (form: SchemaForm<Values>) => ReactNode;
}

function OpenFormDialog<Values extends FormikValues, Output>(
  props: FormDialogProps<Values, Output> & { onClose: () => void },
): ReactNode {
  const { title, description, submitLabel, dismissLabel = 'Cancel', tone } = props;
  const { schema, initialValues, successMessage, onSubmit, onClose, children } = props;
  const showToast = useToast();
  const form = useSchemaForm({
    schema,
    initialValues,
    async onSubmit(output) {
      await onSubmit(output);
      await invalidateServerData();
      onClose();
      if (successMessage) showToast(successMessage);
    },
  });

  function dismissDialog(): void {
    // A refusal can mean that the page is stale. Refetching earlier could unmount its message.
    if (form.submitError) void invalidateServerData();
    onClose();
  }

  return (
    <Dialog
      title={title}
      description={description}
      hasUnsavedInput={form.isDirty}
      onClose={dismissDialog}
    >
      <Form onSubmit={form.submitForm}>
        {children(form)}
        <ErrorBanner error={form.submitError} />
        <Inline justify="end">
          <Button
            label={dismissLabel}
            tone="neutral"
            disabled={form.isSubmitting}
            onClick={dismissDialog}
          />
          <Button
            type="submit"
            label={submitLabel}
            variant="gradient"
            tone={tone}
            isBusy={form.isSubmitting}
          />
        </Inline>
      </Form>
    </Dialog>
  );
}

/** A button that opens a form. After `onSubmit` resolves, the page refetches and the form closes. */
export function FormDialog<Values extends FormikValues, Output>(
  props: FormDialogProps<Values, Output>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...props.trigger} onClick={() => setIsOpen(true)} />
      {isOpen && <OpenFormDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ConfirmDialogProps extends ActionDialogProps {
  onSubmit: () => Promise<unknown>;
  children?: ReactNode;
}

/** A `FormDialog` with no fields. */
export function ConfirmDialog({ children, ...dialog }: ConfirmDialogProps): ReactNode {
  return (
    <FormDialog {...dialog} schema={emptySchema} initialValues={{}}>
      {() => children}
    </FormDialog>
  );
}

interface ReasonDialogProps extends ActionDialogProps {
  /** Says who reads the reason. */
  help?: string;
  onSubmit: (body: { reason: string }) => Promise<unknown>;
}

/** A `FormDialog` with one field, labelled "Reason". Its default tone is `danger`. */
export function ReasonDialog({ help, ...dialog }: ReasonDialogProps): ReactNode {
  return (
    <FormDialog tone="danger" {...dialog} schema={reasonFormSchema} initialValues={{ reason: '' }}>
      {(form) => <TextAreaField label="Reason" help={help} {...form.bindField('reason')} />}
    </FormDialog>
  );
}
