import { transferRequestSchema } from '@rumbu/contract/api/transfers';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { DiscardGuard } from '@/components/common/discard-guard';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { RestrictionList } from '@/components/requests/restriction-list';
import { CurrentPfaCard } from '@/components/transfers/current-pfa-card';
import { TransferFields } from '@/components/transfers/transfer-fields';
import { Button, ErrorBanner } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { requestTransfer, transferEligibilityQuery } from '@/services/transfers';

export default function NewTransferScreen(): ReactNode {
  const query = useScreenQuery(transferEligibilityQuery);
  const isEligible = query.data?.restrictions.length === 0;
  // Also refetches after a failure: a request whose reply was lost may have opened the transfer.
  const { mutateAsync, isSuccess } = useMutation({
    mutationFn: requestTransfer,
    onSettled: () => void invalidateServerData(),
  });
  const form = useSchemaForm({
    schema: transferRequestSchema,
    initialValues: { toPfaId: '', reason: '' },
    onSubmit: mutateAsync,
  });

  useEffect(() => {
    if (isSuccess) router.dismissTo('/transfers');
  }, [isSuccess]);

  return (
    <Screen
      overline="Move your pension"
      title="New transfer"
      footer={
        <>
          {isEligible && <ErrorBanner error={form.submitError} onRetry={form.submitForm} />}
          <Button
            label="Request transfer"
            size="large"
            isBusy={form.isSubmitting}
            isDisabled={!isEligible}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(eligibility) => (
          <>
            <RestrictionList restrictions={eligibility.restrictions} />
            <CurrentPfaCard pfaName={eligibility.currentPfa?.name} />
            {isEligible && <TransferFields form={form} eligibility={eligibility} />}
          </>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={isEligible && form.isDirty && !isSuccess} />
    </Screen>
  );
}
