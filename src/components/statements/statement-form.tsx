import { addCalendarMonths } from '@rumbu/contract';
import type { Account } from '@rumbu/contract/api/accounts';
import {
  MAX_STATEMENT_ROWS,
  statementRangeSchema,
  type StatementRange,
} from '@rumbu/contract/api/statements';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { AccountField } from '@/components/common/account-field';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/common/submit-button';
import { CalendarField, Section, SelectField, Text } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createStatementSummaryQuery, fetchStatement } from '@/services/statements';
import { getPresetRange, RANGE_OPTIONS, type RangeOption } from './range-presets';
import { renderStatementHtml } from './statement-html';
import { StatementSummaryCard } from './statement-summary-card';

export const STATEMENTS_HEADER = { overline: 'Your records', title: 'Statements' };

interface RangeValues {
  rangeOption: RangeOption;
  from: string;
  to: string;
}

function selectRange({ rangeOption, from, to }: RangeValues, today: string): StatementRange {
  if (rangeOption === 'custom') return { from, to };
  return getPresetRange(rangeOption, today);
}

interface StatementFormProps {
  accounts: readonly Account[];
  initialAccountId: string;
  /** The business date, which can differ from the phone's. */
  today: string;
}

export function StatementForm({
  accounts,
  initialAccountId,
  today,
}: StatementFormProps): ReactNode {
  const { sharing } = useDevice();
  const [accountId, setAccountId] = useState(initialAccountId);
  const rangeFormSchema = z.preprocess(
    (values: RangeValues) => selectRange(values, today),
    statementRangeSchema,
  );
  const form = useSchemaForm<RangeValues, StatementRange>({
    schema: rangeFormSchema,
    initialValues: { rangeOption: 'last3Months', from: addCalendarMonths(today, -1), to: today },
    async onSubmit(submittedRange) {
      const statement = await fetchStatement(accountId, submittedRange);
      const fileName = `Rumbu-statement-${statement.from}-to-${statement.to}.pdf`;
      await sharing.sharePdf(renderStatementHtml(statement), fileName);
    },
  });
  const range = rangeFormSchema.safeParse(form.values).data;
  const summaryQuery = useScreenQuery({
    ...createStatementSummaryQuery(accountId, range ?? {}),
    enabled: range !== undefined,
  });

  const footer = (
    <SubmitButton
      form={form}
      size="large"
      icon="download"
      label="Download PDF"
      isDisabled={(summaryQuery.data?.rowCount ?? 0) > MAX_STATEMENT_ROWS}
    />
  );
  return (
    <Screen {...STATEMENTS_HEADER} footer={footer}>
      <AccountField accounts={accounts} value={accountId} onChange={setAccountId} />
      <SelectField
        {...form.bindField('rangeOption')}
        label="Period"
        icon="calendar"
        options={RANGE_OPTIONS}
      />
      {form.values.rangeOption === 'custom' && (
        <>
          <CalendarField {...form.bindField('from')} label="Start date" maxDate={today} />
          <CalendarField {...form.bindField('to')} label="End date" maxDate={today} />
        </>
      )}
      {range && (
        <Section title="Summary">
          <QueryView query={summaryQuery}>
            {(summary) => <StatementSummaryCard summary={summary} />}
          </QueryView>
        </Section>
      )}
      <Text variant="caption" tone="muted" align="center">
        The PDF lists every transaction with its reference. You can save it, print it or send it on.
      </Text>
    </Screen>
  );
}
