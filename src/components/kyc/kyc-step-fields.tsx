import type { SubmittedKyc } from '@rumbu/contract/api/kyc';
import type { ReferenceData } from '@rumbu/contract/api/reference-data';
import type { ReactNode } from 'react';
import { Banner, Card, DetailList, Row, Section, Text } from '@/components/ui';
import { useKycDraft, type KycForm } from '@/hooks/use-kyc-form';
import { BankAccountFields } from './bank-account-fields';
import { PHOTO_FIELD_NAMES, type PhotoKind } from './kyc-steps';
import { NationalIdField } from './national-id-field';
import { PfaField } from './pfa-field';
import { PhotoField } from './photo-field';

interface StepProps {
  kycForm: KycForm;
  referenceData: ReferenceData;
  /** The rejected submission that is being corrected. */
  previous: SubmittedKyc | null;
}

function IdentityStep({ kycForm: { form }, previous }: StepProps): ReactNode {
  return (
    <>
      <Text tone="muted">
        {previous
          ? `Type your number again. The last one ended in ${previous.maskedNationalId.slice(-4)}.`
          : 'We check who you are, so that only you can ever collect this pension.'}
      </Text>
      <NationalIdField {...form.bindField('nationalId')} />
      <Card variant="rows">
        <Row
          icon="lock"
          tone="success"
          title="Kept private"
          subtitle="Only the staff who check your details can see them."
        />
        <Row
          icon="save"
          tone="info"
          title="Finish at your own pace"
          subtitle="Each step is saved on this phone as you go."
        />
      </Card>
    </>
  );
}

function PhotoStep({ kycForm, kind }: { kycForm: KycForm; kind: PhotoKind }): ReactNode {
  const draftId = useKycDraft().id;
  const { value: documentId, error } = kycForm.form.bindField(PHOTO_FIELD_NAMES[kind]);
  const photo = kycForm.photos[kind] ?? null;
  return (
    <>
      {documentId !== '' && !photo && (
        <Banner message="We will use the photo you sent before, unless you add a new one." />
      )}
      <PhotoField
        kind={kind}
        recoveryKey={draftId}
        value={photo}
        error={error}
        onChange={(newPhoto) => kycForm.setPhoto(kind, newPhoto)}
      />
    </>
  );
}

function BankAccountStep({ kycForm: { form }, referenceData, previous }: StepProps): ReactNode {
  return (
    <>
      <Text tone="muted">
        {previous?.bankAccount.status === 'verified'
          ? 'Keep your verified account here. To use another, change it under Bank account in More.'
          : 'Withdrawals are paid into this account, so it must be your own.'}
      </Text>
      <BankAccountFields bindField={form.bindField} banks={referenceData.banks} />
    </>
  );
}

function PfaStep({ kycForm: { form }, referenceData, previous }: StepProps): ReactNode {
  const { nationalId, bankCode, accountNumber, accountName } = form.values;
  const pfas = previous?.isPfaLocked
    ? [{ id: previous.pfaId, name: previous.pfaName }]
    : referenceData.pfas;
  return (
    <>
      <PfaField {...form.bindField('pfaId')} pfas={pfas} />
      {previous?.isPfaLocked && (
        <Banner message="Your savings are already invested here. You can transfer them once you are verified." />
      )}
      <Section title="Check before you send">
        <Card>
          <DetailList
            details={[
              { label: 'National ID', value: nationalId },
              {
                label: 'Bank',
                value: referenceData.banks.find(({ code }) => code === bankCode)?.name,
              },
              { label: 'Account number', value: accountNumber },
              { label: 'Account name', value: accountName },
            ]}
          />
        </Card>
      </Section>
    </>
  );
}

export function KycStepFields(props: StepProps): ReactNode {
  const { stepName } = props.kycForm;
  switch (stepName) {
    case 'identity':
      return <IdentityStep {...props} />;
    case 'id':
    case 'selfie':
      return <PhotoStep key={stepName} kycForm={props.kycForm} kind={stepName} />;
    case 'bankAccount':
      return <BankAccountStep {...props} />;
    case 'pfa':
      return <PfaStep {...props} />;
  }
}
