import {
  newBankSchema,
  newPfaSchema,
  referenceChangeSchema,
  staffReferenceDataApi,
  type ReferenceChange,
} from '@rumbu/contract/staff/reference-data';
import type { ReactNode } from 'react';
import { Plus } from 'react-feather';
import { callApi } from '../api';
import { CheckboxField, FormDialog, TextField } from '../kit';

export function AddPfaDialog(): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Add PFA', icon: Plus, size: 'small' }}
      title="Add PFA"
      description="Members can choose it once its opening price is published."
      schema={newPfaSchema}
      initialValues={{ name: '' }}
      submitLabel="Add"
      successMessage="PFA added."
      onSubmit={(body) => callApi(staffReferenceDataApi.createPfa, { body })}
    >
      {(form) => <TextField label="Name" {...form.bindField('name')} />}
    </FormDialog>
  );
}

export function AddBankDialog(): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Add bank', icon: Plus, size: 'small' }}
      title="Add bank"
      schema={newBankSchema}
      initialValues={{ name: '', code: '' }}
      submitLabel="Add"
      successMessage="Bank added."
      onSubmit={(body) => callApi(staffReferenceDataApi.createBank, { body })}
    >
      {(form) => (
        <>
          <TextField label="Name" {...form.bindField('name')} />
          <TextField
            label="Bank code"
            help="It goes into payment files and cannot be changed later."
            inputMode="numeric"
            {...form.bindField('code')}
          />
        </>
      )}
    </FormDialog>
  );
}

interface EditDialogProps {
  current: ReferenceChange;
  onSubmit: (change: ReferenceChange) => Promise<unknown>;
}

export function EditDialog({ current: { name, isActive }, onSubmit }: EditDialogProps): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Edit', size: 'small', variant: 'text' }}
      title={`Edit ${name}`}
      schema={referenceChangeSchema}
      initialValues={{ name, isActive }}
      submitLabel="Save"
      successMessage="Saved."
      onSubmit={onSubmit}
    >
      {(form) => (
        <>
          <TextField label="Name" {...form.bindField('name')} />
          <CheckboxField
            label="Members can choose it"
            help="Turning this off changes nothing for members who already have."
            {...form.bindField('isActive')}
          />
        </>
      )}
    </FormDialog>
  );
}
