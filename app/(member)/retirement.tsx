import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Button, QuestionDialog } from '@/components/ui';
import { RetirementOverview } from '@/components/withdrawals/retirement-overview';
import { invalidateServerData } from '@/config/query-client';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { declareRetirement, retirementQuery } from '@/services/withdrawals';

export default function RetirementScreen(): ReactNode {
  const query = useScreenQuery(retirementQuery);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen
      overline="Your pension"
      title="Retirement"
      onRefresh={query.refetch}
      footer={
        query.data?.retiredAt === null && (
          <Button
            label="I have retired"
            size="large"
            isDisabled={query.data.restrictions.length > 0}
            onPress={() => setIsDialogOpen(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(retirement) => <RetirementOverview retirement={retirement} />}
      </QueryView>
      {isDialogOpen && (
        <QuestionDialog
          icon="sunset"
          title="Have you retired?"
          message="We will record you as a pensioner. You cannot undo this. No money moves until you ask to withdraw."
          confirmLabel="Yes, I have retired"
          cancelLabel="Not yet"
          onConfirm={() => declareRetirement().then(invalidateServerData)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
