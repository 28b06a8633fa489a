import { formatCount, formatDate, hasErrorCode } from '@rumbu/contract';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import {
  correctPriceSchema,
  LARGE_MOVE_CODE,
  pricesApi,
  publishPriceSchema,
  type PricedPfa,
  type UnitPrice,
} from '@rumbu/contract/staff/prices';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import {
  CheckboxField,
  DateField,
  FormDialog,
  TextAreaField,
  TextField,
  useToast,
  type ButtonAppearance,
} from '../kit';

const CORRECTION_TIMEOUT_MS = 300_000;

interface PriceFieldsProps {
  price: FieldBinding<string>;
  confirmation: FieldBinding<boolean>;
  submitError: unknown;
}

/** The confirmation appears only after the server has questioned this price, and resets on an edit. */
function PriceFields({ price, confirmation, submitError }: PriceFieldsProps): ReactNode {
  const isLargeMove = hasErrorCode(submitError, LARGE_MOVE_CODE);
  function changePrice(text: string): void {
    confirmation.onChange(false);
    price.onChange(text);
  }
  return (
    <>
      <TextField
        label="Price of one unit (₦)"
        inputMode="decimal"
        {...price}
        onChange={changePrice}
      />
      {isLargeMove && <CheckboxField label="I have checked this price again" {...confirmation} />}
    </>
  );
}

interface PublishPriceDialogProps extends Pick<ButtonAppearance, 'variant' | 'size'> {
  pfa: PricedPfa;
  today: string;
}

export function PublishPriceDialog({
  pfa,
  today,
  ...appearance
}: PublishPriceDialogProps): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Publish price', ...appearance }}
      title={`Publish a price for ${pfa.name}`}
      description="The price with the latest date values every pension at this PFA at once."
      submitLabel="Publish"
      successMessage="Price published."
      schema={publishPriceSchema}
      initialValues={{ priceDate: today, price: '', isLargeMoveConfirmed: false }}
      onSubmit={(body) => callApi(pricesApi.publishPrice, { params: { pfaId: pfa.id }, body })}
    >
      {({ bindField, submitError }) => (
        <>
          <PriceFields
            price={bindField('price')}
            confirmation={bindField('isLargeMoveConfirmed')}
            submitError={submitError}
          />
          <DateField label="Date" max={today} {...bindField('priceDate')} />
        </>
      )}
    </FormDialog>
  );
}

export function CorrectPriceDialog({ id: priceId, price, priceDate }: UnitPrice): ReactNode {
  const showToast = useToast();
  return (
    <FormDialog
      trigger={{ label: 'Correct', size: 'small' }}
      title={`Correct the price of ${formatDate(priceDate)}`}
      description="Units bought or sold at this price are adjusted, and those members are told."
      submitLabel="Correct price"
      schema={correctPriceSchema}
      initialValues={{ price, reason: '', isLargeMoveConfirmed: false }}
      onSubmit={async (body) => {
        const request = { params: { priceId }, body, timeoutMs: CORRECTION_TIMEOUT_MS };
        const { affectedMemberCount } = await callApi(pricesApi.correctPrice, request);
        showToast(`Price corrected for ${formatCount(affectedMemberCount, 'member')}.`);
      }}
    >
      {({ bindField, submitError }) => (
        <>
          <PriceFields
            price={bindField('price')}
            confirmation={bindField('isLargeMoveConfirmed')}
            submitError={submitError}
          />
          <TextAreaField label="Reason" help="Kept in the audit log." {...bindField('reason')} />
        </>
      )}
    </FormDialog>
  );
}
