import { ApiError, formatDateTime, formatNaira } from '@rumbu/contract';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import {
  financeApi,
  reversalInputSchema,
  transactionLookupSchema,
  type ReversibleTransaction,
} from '@rumbu/contract/staff/finance';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { callApi, createQuery } from '../api';
import {
  Button,
  Card,
  DetailList,
  Form,
  FormDialog,
  MemberLink,
  QueryView,
  TextAreaField,
  TextField,
  Toolbar,
} from '../kit';

function ReversalDialog({ id, reference, reversibleAmount }: ReversibleTransaction): ReactNode {
  // The key changes only after a known outcome, so a retry after a lost reply reverses nothing twice.
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.randomUUID());

  async function submitReversal(body: { amount: string; reason: string }): Promise<void> {
    try {
      await callApi(financeApi.reverseTransaction, {
        params: { transactionId: id },
        body,
        idempotencyKey,
      });
      setIdempotencyKey(crypto.randomUUID());
    } catch (error) {
      if (error instanceof ApiError && error.recorded) setIdempotencyKey(crypto.randomUUID());
      throw error;
    }
  }

  return (
    <FormDialog
      trigger={{ label: 'Reverse', tone: 'danger' }}
      tone="danger"
      title={`Reverse ${reference}?`}
      description="This takes back the units that it bought, and cannot be undone. It sends no money: refund a card at the gateway, which reverses it here by itself."
      submitLabel="Reverse transaction"
      successMessage="Transaction reversed."
      schema={reversalInputSchema}
      initialValues={{ amount: reversibleAmount, reason: '' }}
      onSubmit={submitReversal}
    >
      {({ bindField }) => (
        <>
          <TextField
            label="Amount (₦)"
            inputMode="decimal"
            help="Lower it to reverse a part."
            {...bindField('amount')}
          />
          <TextAreaField label="Reason" help="The member reads this." {...bindField('reason')} />
        </>
      )}
    </FormDialog>
  );
}

function FoundTransaction({ reference }: { reference: string }): ReactNode {
  const query = useQuery(createQuery(financeApi.findTransaction, { query: { reference } }));
  return (
    <QueryView query={query}>
      {(transaction) => (
        <Card
          title={transaction.reference}
          actions={transaction.reversibleAmount !== '0.00' && <ReversalDialog {...transaction} />}
        >
          <DetailList
            items={[
              {
                label: 'Member',
                value: (
                  <MemberLink
                    member={{ id: transaction.memberId, fullName: transaction.memberName }}
                  />
                ),
              },
              { label: 'Type', value: TRANSACTION_KIND_LABELS[transaction.kind] },
              { label: 'Posted', value: formatDateTime(transaction.createdAt) },
              { label: 'Amount', value: formatNaira(transaction.amount) },
              { label: 'Can be reversed', value: formatNaira(transaction.reversibleAmount) },
            ]}
          />
        </Card>
      )}
    </QueryView>
  );
}

export function TransactionLookup(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const reference = searchParams.get('reference') ?? '';
  const form = useSchemaForm({
    schema: transactionLookupSchema,
    initialValues: { reference },
    onSubmit: (lookup) => setSearchParams(lookup),
  });
  return (
    <>
      <Card
        title="Reverse a contribution or a reward"
        description="Its reference starts with RB and is on the receipt."
      >
        <Form onSubmit={form.submitForm}>
          <Toolbar>
            <TextField label="Transaction reference" {...form.bindField('reference')} />
            <Button type="submit" label="Find" />
          </Toolbar>
        </Form>
      </Card>
      {reference && <FoundTransaction key={reference} reference={reference} />}
    </>
  );
}
