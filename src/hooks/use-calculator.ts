import { getFieldErrors } from '@rumbu/contract';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { useFormik } from 'formik';
import type * as z from 'zod';

export interface Calculator<Input> {
  /** The parsed fields. Undefined while any of them is invalid. */
  input: Input | undefined;
  bindField: (name: keyof Input & string) => FieldBinding<string>;
}

/**
 * A form that is validated on every keystroke and never submitted. Formik holds only the edits, so
 * a field follows `defaults`, which can be refetched, until the user changes it.
 */
export function useCalculator<Input>(
  schema: z.ZodType<Input>,
  defaults: Record<keyof Input, string>,
): Calculator<Input> {
  const formik = useFormik({ initialValues: {}, onSubmit: () => undefined });
  const values: Record<keyof Input, string> = { ...defaults, ...formik.values };
  const { data, error } = schema.safeParse(values);
  const fieldErrors = error ? getFieldErrors(error) : {};
  return {
    input: data,
    bindField: (name) => ({
      value: values[name],
      error: fieldErrors[name],
      onChange: (text) => void formik.setFieldValue(name, text, false),
    }),
  };
}
