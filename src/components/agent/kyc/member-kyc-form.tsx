import { kycSubmissionSchema } from '@rumbu/contract/api/kyc';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FormScreen } from '@/components/common/form-screen';
import { NationalIdField } from '@/components/kyc/national-id-field';
import { PhotoField } from '@/components/kyc/photo-field';
import { Banner, showNotice } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useDevice } from '@/contexts/device';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { deletePhotos, type KycPhotos } from '@/offline/agent/photos';
import { submitMemberKyc, type MemberKyc } from '@/services/agent-members';
import { BankAndPfaFields } from '../registration/bank-and-pfa-fields';

export const KYC_FORM_TITLE = 'KYC details';

const PHOTO_FIELDS = [
  { kind: 'id', name: 'idPhoto', idField: 'idDocumentId' },
  { kind: 'selfie', name: 'selfie', idField: 'selfieDocumentId' },
] as const;

export function MemberKycForm({ memberId, kyc }: { memberId: string; kyc: MemberKyc }): ReactNode {
  const { files } = useDevice();
  const { submission: previous, rejectReason } = kyc;
  const [newPhotos, setNewPhotos] = useState<KycPhotos>({ idPhoto: null, selfie: null });
  const pendingRequest = useRef<Promise<void>>(undefined);
  const closeScreen = useCloseScreen();
  const form = useSchemaForm({
    schema: kycSubmissionSchema,
    initialValues: {
      nationalId: '',
      idDocumentId: previous?.idDocument.id ?? '',
      selfieDocumentId: previous?.selfieDocument.id ?? '',
      bankCode: previous?.bankAccount.bankCode ?? '',
      accountNumber: previous?.bankAccount.accountNumber ?? '',
      accountName: previous?.bankAccount.accountName ?? kyc.memberName,
      pfaId: previous?.pfaId ?? '',
    },
    async onSubmit(submission) {
      pendingRequest.current = submitMemberKyc(files, { memberId, submission, newPhotos });
      await pendingRequest.current;
      void invalidateServerData();
      showNotice('KYC sent for review');
      closeScreen();
    },
  });

  // An upload continues after the screen closes, and reads the photos until it ends.
  const deleteNewPhotos = useEffectEvent(() => {
    void Promise.allSettled([pendingRequest.current]).then(() => deletePhotos(files, newPhotos));
  });
  useEffect(() => () => deleteNewPhotos(), []);

  return (
    <FormScreen
      overline={kyc.memberName}
      title={KYC_FORM_TITLE}
      form={form}
      submitLabel="Send for review"
    >
      {rejectReason !== null && (
        <Banner tone="warning" title="What to correct" message={rejectReason} />
      )}
      <NationalIdField {...form.bindField('nationalId')} />
      <BankAndPfaFields bindField={form.bindField} isPfaLocked={previous?.isPfaLocked} />
      {previous && (
        <Banner message="Retake only a photo that was the problem. The other is kept." />
      )}
      {PHOTO_FIELDS.map(({ kind, name, idField }) => (
        <PhotoField
          key={kind}
          kind={kind}
          recoveryKey={memberId}
          value={newPhotos[name]}
          error={form.bindField(idField).error}
          onChange={(photo) => {
            setNewPhotos((photos) => ({ ...photos, [name]: photo }));
            form.bindField(idField).onChange(photo.id);
          }}
        />
      ))}
    </FormScreen>
  );
}
