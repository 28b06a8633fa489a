import type { KycDetails } from '@rumbu/contract/api/kyc';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { BankAccountFields } from '@/components/kyc/bank-account-fields';
import { PfaField } from '@/components/kyc/pfa-field';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useCachedResponse } from '@/hooks/use-agent-data';

interface BankAndPfaFieldsProps {
  bindField: (name: keyof KycDetails) => FieldBinding<string>;
  isPfaLocked?: boolean;
}

/** Its lists come from the offline cache. */
export function BankAndPfaFields({ bindField, isPfaLocked }: BankAndPfaFieldsProps): ReactNode {
  const referenceData = useCachedResponse(useAgentWorkspace().referenceData);
  return (
    <QueryView query={referenceData}>
      {({ banks, pfas }) => (
        <>
          <BankAccountFields bindField={bindField} banks={banks} />
          {!isPfaLocked && <PfaField {...bindField('pfaId')} pfas={pfas} />}
        </>
      )}
    </QueryView>
  );
}
