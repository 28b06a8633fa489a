import { useSchemaForm, type FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { PropsWithChildren, ReactNode } from 'react';
import { DiscardGuard } from '@/components/common/discard-guard';
import { Screen } from '@/components/common/screen';
import { Button, ErrorBanner } from '@/components/ui';
import type { RegistrationDraft } from '@/hooks/use-registration-draft';
import type { RegistrationValues } from '@/offline/agent/queue-items';
import { StepFields } from './step-fields';
import type { RegistrationStep } from './steps';

export const ADD_MEMBER_TITLE = 'Add member';

interface StepScreenProps extends PropsWithChildren {
  step: RegistrationStep;
  draft: RegistrationDraft;
  overline: string;
  submitLabel: string;
  onSubmit: () => Promise<void>;
}

/** One step's form. `children` go above its fields. */
export function StepScreen(props: StepScreenProps): ReactNode {
  const { step, draft, overline, submitLabel, onSubmit, children } = props;
  const form = useSchemaForm({ schema: step.schema, initialValues: draft.getValues(), onSubmit });

  function bindSavedField<Name extends keyof RegistrationValues>(
    name: Name,
  ): FieldBinding<RegistrationValues[Name]> {
    const binding = form.bindField(name);
    return {
      ...binding,
      error: binding.error ?? draft.getRefusal(name),
      onChange(value) {
        draft.changeValues({ [name]: value });
        binding.onChange(value);
      },
    };
  }

  const footer = (
    <>
      {draft.saveError ? (
        <ErrorBanner error={draft.saveError} onRetry={() => draft.changeValues({})} />
      ) : (
        <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      )}
      <Button label={submitLabel} size="large" onPress={form.submitForm} />
    </>
  );
  return (
    <Screen overline={overline} title={ADD_MEMBER_TITLE} footer={footer}>
      {children}
      <StepFields step={step} draftId={draft.id} bindField={bindSavedField} />
      <DiscardGuard hasUnsavedChanges={Boolean(draft.saveError)} />
    </Screen>
  );
}
