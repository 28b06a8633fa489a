import { useState, type ReactNode } from 'react';
import { Banner, SegmentedControl } from '@/components/ui';
import { useQueueItem } from '@/hooks/use-agent-data';
import { useRegistrationDraft } from '@/hooks/use-registration-draft';
import type { RegistrationItem } from '@/offline/agent/queue-items';
import { ItemResultScreen } from '../queue/item-result-screen';
import { ADD_MEMBER_TITLE, StepScreen } from './step-screen';
import {
  findIncompleteStep,
  findRefusedStep,
  REGISTRATION_STEPS,
  type RegistrationStep,
} from './steps';

function RegistrationForm({ id, item }: { id: string; item?: RegistrationItem }): ReactNode {
  const draft = useRegistrationDraft(id, item);
  const refusedStep = findRefusedStep(item?.fieldErrors ?? {});
  const [step, setStep] = useState(refusedStep ?? REGISTRATION_STEPS[0]);
  const [warning, setWarning] = useState(refusedStep ? null : item?.lastError);
  const nextStep = REGISTRATION_STEPS[REGISTRATION_STEPS.indexOf(step) + 1];
  const isSaved = item !== undefined && !draft.saveError;

  function openStep(value: RegistrationStep['value'], stepWarning?: string): void {
    const { fullName, accountName } = draft.getValues();
    if (value === 'bank' && fullName && !accountName) draft.changeValues({ accountName: fullName });
    setStep(REGISTRATION_STEPS.find((candidate) => candidate.value === value) ?? step);
    setWarning(stepWarning);
  }

  async function finishStep(): Promise<void> {
    if (nextStep) return openStep(nextStep.value);
    const incompleteStep = findIncompleteStep(draft.getValues());
    if (incompleteStep)
      return openStep(incompleteStep.value, 'Finish this step before you register.');
    await draft.submitDraft();
  }

  return (
    <StepScreen
      key={step.value}
      step={step}
      draft={draft}
      overline={isSaved ? 'Draft saved on this phone' : 'New registration'}
      submitLabel={nextStep ? 'Continue' : 'Register member'}
      onSubmit={finishStep}
    >
      <SegmentedControl
        label="Step"
        options={REGISTRATION_STEPS}
        value={step.value}
        onChange={openStep}
      />
      {warning ? <Banner tone="warning" message={warning} /> : null}
    </StepScreen>
  );
}

/** The form while the registration is a draft, and its progress once it is submitted. */
export function RegistrationFlow({ draftId }: { draftId: string }): ReactNode {
  const item = useQueueItem(draftId);
  if (item && (item.kind !== 'registration' || item.state !== 'draft')) {
    return <ItemResultScreen title={ADD_MEMBER_TITLE} itemId={draftId} />;
  }
  return <RegistrationForm id={draftId} item={item} />;
}
