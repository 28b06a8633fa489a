import { ApiError, getFieldErrors } from '@rumbu/contract';
import { useFormik, type FormikValues } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type * as z from 'zod';
import { emitSubmitEnd } from './submit-events';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

export interface SchemaForm<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** What `onSubmit` threw, unless a field shows it. Pass it to `ErrorBanner`. */
  submitError: unknown;
  /** The props for a kit field. */
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  submitForm: () => void;
  resetForm: (values?: Values) => void;
}

interface SchemaFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the schema's output. An `ApiError` that names a field is shown beside that field. */
  onSubmit: (output: Output) => unknown;
}

/** Formik state, validated by the zod schema that also validates the request. */
export function useSchemaForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const [failure, setFailure] = useState<{ error: unknown; values: Values } | null>(null);
  const isSubmitInFlight = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const { error } = schema.safeParse(values);
      return error ? getFieldErrors(error) : {};
    },
    async onSubmit(values) {
      setFailure(null);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setFailure({ error, values });
      }
    },
  });
  const { values } = formik;
  const serverErrors = failure?.error instanceof ApiError ? failure.error.fields : {};
  const isShownByField = Object.keys(serverErrors).some((name) => name in values);

  const endedSubmitCount = formik.isSubmitting ? 0 : formik.submitCount;
  useEffect(() => {
    if (endedSubmitCount > 0) emitSubmitEnd();
  }, [endedSubmitCount]);

  function getFieldError(name: string): string | undefined {
    const { touched, error } = formik.getFieldMeta(name);
    if (touched && error) return error;
    return failure?.values[name] === values[name] ? serverErrors[name] : undefined;
  }

  return {
    values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitError: isShownByField ? null : failure?.error,
    bindField: (name) => ({
      value: values[name],
      error: getFieldError(name),
      onChange: (value) => void formik.setFieldValue(name, value),
      // Passing through an empty field is not an error until the form is submitted.
      onBlur: () => void (values[name] && formik.setFieldTouched(name, true, false)),
    }),
    submitForm() {
      if (isSubmitInFlight.current) return;
      isSubmitInFlight.current = true;
      void formik.submitForm().finally(() => (isSubmitInFlight.current = false));
    },
    resetForm(nextValues) {
      setFailure(null);
      formik.resetForm({ values: nextValues });
    },
  };
}
