import type { SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { PersonalDetailsFields } from '@/components/auth/personal-details-fields';
import { NationalIdField } from '@/components/kyc/national-id-field';
import { PhotoField } from '@/components/kyc/photo-field';
import { CheckboxField } from '@/components/ui';
import type { RegistrationValues } from '@/offline/agent/queue-items';
import { BankAndPfaFields } from './bank-and-pfa-fields';
import type { RegistrationStep } from './steps';

interface StepFieldsProps extends Pick<SchemaForm<RegistrationValues>, 'bindField'> {
  step: RegistrationStep;
  draftId: string;
}

export function StepFields({ step, draftId, bindField }: StepFieldsProps): ReactNode {
  switch (step.value) {
    case 'details':
      return (
        <PersonalDetailsFields
          bindField={bindField}
          hasAutofill={false}
          emailHelp="Their own address, for activating their sign-in."
        />
      );
    case 'id':
      return (
        <>
          <NationalIdField {...bindField('nationalId')} />
          <PhotoField kind="id" recoveryKey={draftId} {...bindField('idPhoto')} />
        </>
      );
    case 'selfie':
      return <PhotoField kind="selfie" recoveryKey={draftId} {...bindField('selfie')} />;
    case 'bank':
      return (
        <>
          <BankAndPfaFields bindField={bindField} />
          <CheckboxField
            label="The member agrees that Rumbu may use these details to open and run their pension."
            {...bindField('hasConsented')}
          />
        </>
      );
  }
}
