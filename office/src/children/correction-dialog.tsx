import type { ChildDetails } from '@rumbu/contract/api/children';
import { childCorrectionSchema, staffChildrenApi } from '@rumbu/contract/staff/children';
import type { ReactNode } from 'react';
import { Edit2 } from 'react-feather';
import { callApi } from '../api';
import { DateField, FormDialog, TextField } from '../kit';

interface ChildCorrectionDialogProps extends ChildDetails {
  memberId: string;
  childId: string;
}

export function ChildCorrectionDialog(props: ChildCorrectionDialogProps): ReactNode {
  const { memberId, childId, fullName, dateOfBirth } = props;
  return (
    <FormDialog
      trigger={{ label: 'Edit child', icon: Edit2, size: 'small' }}
      title="Correct the child's details"
      description="The parent is told, and the old and new values go into the audit log."
      schema={childCorrectionSchema}
      initialValues={{ fullName, dateOfBirth, reason: '' }}
      submitLabel="Save correction"
      successMessage="Details corrected."
      onSubmit={(body) =>
        callApi(staffChildrenApi.correctChild, { params: { memberId, childId }, body })
      }
    >
      {(form) => (
        <>
          <TextField label="Full name" {...form.bindField('fullName')} />
          <DateField label="Date of birth" {...form.bindField('dateOfBirth')} />
          <TextField label="Reason" help="Kept in the audit log." {...form.bindField('reason')} />
        </>
      )}
    </FormDialog>
  );
}
