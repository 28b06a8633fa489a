import { formatCount, formatDate } from '@rumbu/contract';
import type { TransferEligibility, TransferRequest } from '@rumbu/contract/api/transfers';
import type { SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Card, DetailList, Section, SelectField, Text, TextField } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { referenceDataQuery } from '@/services/reference-data';

interface TransferFieldsProps {
  form: SchemaForm<TransferRequest>;
  eligibility: TransferEligibility;
}

export function TransferFields({ form, eligibility }: TransferFieldsProps): ReactNode {
  const { currentPfa, expectedDate, transferIntervalDays } = eligibility;
  const referenceData = useScreenQuery(referenceDataQuery);
  return (
    <>
      <QueryView query={referenceData}>
        {({ pfas }) => (
          <SelectField
            label="Move to"
            icon="briefcase"
            options={pfas
              .filter((pfa) => pfa.id !== currentPfa?.id)
              .map((pfa) => ({ value: pfa.id, label: pfa.name }))}
            {...form.bindField('toPfaId')}
          />
        )}
      </QueryView>
      <TextField
        label="Reason"
        help="Tell us in a few words why you want to move."
        multiline
        {...form.bindField('reason')}
      />
      <Section title="What to expect">
        <Card>
          <DetailList
            details={[
              { label: 'Expected by', value: formatDate(expectedDate) },
              { label: 'Fee', value: 'None' },
              {
                label: 'Wait before moving again',
                value: formatCount(transferIntervalDays, 'day'),
              },
            ]}
          />
          <Text tone="muted">
            Your whole pension moves, and keeps its value. Children’s accounts stay where they are.
            You can cancel until the transfer is approved.
          </Text>
        </Card>
      </Section>
    </>
  );
}
