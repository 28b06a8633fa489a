import type { ReactNode } from 'react';
import {
  ADD_CHILD_HEADER,
  AddChildForm,
  type AddChildValues,
} from '@/components/children/add-child-form';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { KycRequired } from '@/components/kyc/kyc-required';
import { useFormDraft, useSavedValues } from '@/hooks/use-form-draft';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { accountsQuery } from '@/services/accounts';

const EMPTY_VALUES = { fullName: '', dateOfBirth: '', certificate: null };

export default function AddChildScreen(): ReactNode {
  const query = useScreenQuery(accountsQuery);
  const draft = useFormDraft<AddChildValues>('addChild');
  const saved = useSavedValues(draft);
  const ownAccount = query.data?.accounts.find(({ childId }) => childId === null);
  if (ownAccount && !saved.isPending) {
    return (
      <AddChildForm
        draft={draft}
        initialValues={saved.data ?? { ...EMPTY_VALUES, pfaId: ownAccount.pfaId }}
      />
    );
  }
  return (
    <Screen {...ADD_CHILD_HEADER}>
      {query.data && !ownAccount ? (
        <KycRequired message="You can then open one for your child." />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
