import { kycSubmissionSchema, type KycSubmission } from '@rumbu/contract/api/kyc';
import { useSchemaForm, type SchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useEffect, useState } from 'react';
import {
  findRefusedStep,
  KYC_STEP_NAMES,
  KYC_STEPS,
  PHOTO_FIELD_NAMES,
  type KycDraft,
  type KycStepName,
  type PhotoKind,
} from '@/components/kyc/kyc-steps';
import { invalidateServerData } from '@/config/query-client';
import { useDevice } from '@/contexts/device';
import { UnreadableFileError, type LocalDocument } from '@/offline/uploads';
import { sendDocument } from '@/services/documents';
import { submitKyc } from '@/services/kyc';
import { useFormDraft, type FormDraft } from './use-form-draft';

export function useKycDraft(): FormDraft<KycDraft> {
  return useFormDraft('kyc');
}

export interface KycForm extends Omit<KycDraft, 'values'> {
  form: SchemaForm<KycSubmission>;
  /** Null unless a photo is being sent. */
  progress: { kind: PhotoKind; fraction: number } | null;
  setStepName: (stepName: KycStepName) => void;
  setPhoto: (kind: PhotoKind, photo: LocalDocument) => void;
}

/** The KYC steps as one form, saved on every change. Submitting advances; the last step sends. */
export function useKycForm(initialDraft: KycDraft): KycForm {
  const { files } = useDevice();
  const { saveValues, discardDraft } = useKycDraft();
  const [stepName, setStepName] = useState(initialDraft.stepName);
  const [photos, setPhotos] = useState(initialDraft.photos);
  const [progress, setProgress] = useState<KycForm['progress']>(null);

  async function sendPhoto(kind: PhotoKind): Promise<void> {
    const photo = photos[kind];
    if (!photo) return;
    try {
      await sendDocument(files, photo, (fraction) => setProgress({ kind, fraction }));
    } catch (error) {
      if (error instanceof UnreadableFileError) setStepName(kind);
      throw error;
    } finally {
      setProgress(null);
    }
  }

  async function sendSubmission(values: KycSubmission): Promise<void> {
    await sendPhoto('id');
    await sendPhoto('selfie');
    await submitKyc(kycSubmissionSchema.parse(values)).catch((error: unknown) => {
      setStepName(findRefusedStep(error) ?? stepName);
      throw error;
    });
    await discardDraft();
    await invalidateServerData();
  }

  const form: SchemaForm<KycSubmission> = useSchemaForm<KycSubmission, unknown>({
    schema: KYC_STEPS[stepName].schema,
    initialValues: initialDraft.values,
    async onSubmit() {
      const nextStepName = KYC_STEP_NAMES[KYC_STEP_NAMES.indexOf(stepName) + 1];
      if (!nextStepName) return sendSubmission(form.values);
      // Submitting marked the later steps' fields as touched, which would show their errors early.
      form.resetForm(form.values);
      setStepName(nextStepName);
    },
  });
  const { values } = form;
  useEffect(
    () => saveValues({ stepName, values, photos }, Object.values(photos)),
    [saveValues, stepName, values, photos],
  );

  function setPhoto(kind: PhotoKind, photo: LocalDocument): void {
    setPhotos((current) => ({ ...current, [kind]: photo }));
    form.bindField(PHOTO_FIELD_NAMES[kind]).onChange(photo.id);
  }

  return { form, stepName, photos, progress, setStepName, setPhoto };
}
