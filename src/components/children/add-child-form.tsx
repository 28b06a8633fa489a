import { newChildSchema, type NewChild } from '@rumbu/contract/api/children';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { router, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import * as z from 'zod';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/common/submit-button';
import { PfaField } from '@/components/kyc/pfa-field';
import { PhotoField } from '@/components/kyc/photo-field';
import { invalidateServerData } from '@/config/query-client';
import { useDevice } from '@/contexts/device';
import type { FormDraft } from '@/hooks/use-form-draft';
import { useScreenQuery } from '@/hooks/use-screen-query';
import type { LocalDocument } from '@/offline/uploads';
import { startCertificateUpload } from '@/services/certificate-uploads';
import { addChild } from '@/services/children';
import { referenceDataQuery } from '@/services/reference-data';
import { ChildDetailsFields } from './child-details-fields';

export const ADD_CHILD_HEADER = { overline: 'Children', title: 'Add a child' };

export interface AddChildValues extends NewChild {
  certificate: LocalDocument | null;
}

const addChildFormSchema = newChildSchema.extend({
  certificate: z.custom<LocalDocument>(Boolean, 'Add the birth certificate.'),
});

interface AddChildFormProps {
  draft: FormDraft<AddChildValues>;
  initialValues: AddChildValues;
}

export function AddChildForm({ draft, initialValues }: AddChildFormProps): ReactNode {
  const { files } = useDevice();
  const navigation = useNavigation();
  const referenceData = useScreenQuery(referenceDataQuery);
  const form = useSchemaForm({
    schema: addChildFormSchema,
    initialValues,
    async onSubmit({ certificate, ...newChild }) {
      const { id: childId } = await addChild(newChild);
      await startCertificateUpload(files, childId, certificate);
      await draft.clearValues();
      void invalidateServerData();
      if (navigation.isFocused()) router.replace({ pathname: '/child', params: { childId } });
    },
  });
  const { values } = form;
  useEffect(
    () => draft.saveValues(values, values.certificate ? [values.certificate] : []),
    [draft, values],
  );

  return (
    <Screen
      {...ADD_CHILD_HEADER}
      footer={<SubmitButton form={form} label="Open account" size="large" />}
    >
      <ChildDetailsFields bindField={form.bindField} />
      <PhotoField {...form.bindField('certificate')} kind="birthCert" recoveryKey={draft.id} />
      <QueryView query={referenceData}>
        {({ pfas }) => <PfaField {...form.bindField('pfaId')} pfas={pfas} />}
      </QueryView>
    </Screen>
  );
}
