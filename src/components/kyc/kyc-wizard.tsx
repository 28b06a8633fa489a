import { DOCUMENT_KIND_LABELS } from '@rumbu/contract/api/documents';
import type { KycOverview } from '@rumbu/contract/api/kyc';
import type { ReactNode } from 'react';
import { LoadingView, QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/common/submit-button';
import { UploadProgress } from '@/components/documents/upload-progress';
import { Banner, IconButton, ProgressMeter } from '@/components/ui';
import { useCurrentUser } from '@/contexts/session';
import { useSavedValues } from '@/hooks/use-form-draft';
import { useKycDraft, useKycForm } from '@/hooks/use-kyc-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { referenceDataQuery } from '@/services/reference-data';
import { goBack } from '@/utils/navigation';
import { KycStepFields } from './kyc-step-fields';
import { createKycDraft, KYC_STEP_NAMES, KYC_STEPS, type KycDraft } from './kyc-steps';

function KycStepScreen({
  kyc,
  initialDraft,
}: {
  kyc: KycOverview;
  initialDraft: KycDraft;
}): ReactNode {
  const referenceData = useScreenQuery(referenceDataQuery);
  const kycForm = useKycForm(initialDraft);
  const { form, stepName, progress, setStepName } = kycForm;
  const stepIndex = KYC_STEP_NAMES.indexOf(stepName);
  const stepCount = KYC_STEP_NAMES.length;
  const previousStepName = form.isSubmitting ? undefined : KYC_STEP_NAMES[stepIndex - 1];

  return (
    <Screen
      overline={`Step ${stepIndex + 1} of ${stepCount}`}
      title={KYC_STEPS[stepName].title}
      onNavigate={previousStepName && (() => setStepName(previousStepName))}
      headerAction={
        stepIndex > 0 && (
          <IconButton icon="x" label="Finish later" variant="grey" onPress={goBack} />
        )
      }
      footer={
        <>
          {progress && (
            <UploadProgress
              label={DOCUMENT_KIND_LABELS[progress.kind]}
              fraction={progress.fraction}
            />
          )}
          <SubmitButton
            form={form}
            label={stepIndex === stepCount - 1 ? 'Send for review' : 'Continue'}
            size="large"
          />
        </>
      }
    >
      <ProgressMeter label="Steps completed" fraction={(stepIndex + 1) / stepCount} />
      {kyc.rejectReason !== null && (
        <Banner tone="warning" title="What to correct" message={kyc.rejectReason} />
      )}
      <QueryView query={referenceData}>
        {(data) => (
          <KycStepFields kycForm={kycForm} referenceData={data} previous={kyc.submission} />
        )}
      </QueryView>
    </Screen>
  );
}

/** The KYC steps, continued from the saved draft if there is one. */
export function KycWizard({ kyc }: { kyc: KycOverview }): ReactNode {
  const { fullName } = useCurrentUser();
  const { data: savedDraft, isPending } = useSavedValues(useKycDraft());
  if (isPending) return <LoadingView />;
  return (
    <KycStepScreen
      kyc={kyc}
      initialDraft={savedDraft ?? createKycDraft(kyc.submission, fullName)}
    />
  );
}
