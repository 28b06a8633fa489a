import type { SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { PropsWithChildren, ReactNode } from 'react';
import { DiscardGuard } from '@/components/common/discard-guard';
import { Screen } from '@/components/common/screen';
import { Banner, Button, Card, ErrorBanner, showNotice } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { goBack } from '@/utils/navigation';

type Credential = 'PIN' | 'password';

interface CredentialFormScreenProps extends PropsWithChildren {
  credential: Credential;
  form: Pick<SchemaForm<unknown>, 'isDirty' | 'isSubmitting' | 'submitError' | 'submitForm'>;
}

export function finishCredentialChange(credential: Credential): void {
  showNotice(`Your ${credential} was changed`);
  void invalidateServerData();
  goBack();
}

/** The frame of Change PIN and Change password. */
export function CredentialFormScreen({
  credential,
  form,
  children,
}: CredentialFormScreenProps): ReactNode {
  const footer = (
    <>
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label={`Save new ${credential}`}
        size="large"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen overline="Security" title={`Change ${credential}`} footer={footer}>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
      <Card>{children}</Card>
      <Banner icon="shield" message="Saving signs out your other devices." />
    </Screen>
  );
}
