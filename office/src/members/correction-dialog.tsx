import { formatPhone } from '@rumbu/contract';
import {
  memberCorrectionSchema,
  staffMembersApi,
  type MemberCorrection,
  type MemberRecord,
} from '@rumbu/contract/staff/members';
import type { ReactNode } from 'react';
import { Edit2 } from 'react-feather';
import * as z from 'zod';
import { callApi } from '../api';
import { DateField, FormDialog, TextField } from '../kit';

const FIELD_NAMES = memberCorrectionSchema.omit({ reason: true }).keyof().options;

// The form keeps the record that it opened with, because the page can refetch behind it.
const formSchema = memberCorrectionSchema.extend({ original: z.custom<MemberRecord>() });

/** Leaves out unchanged fields, so that a colleague's concurrent correction is not overwritten. */
function selectChanges(member: MemberRecord, correction: MemberCorrection): MemberCorrection {
  const changes: MemberCorrection = { reason: correction.reason };
  for (const name of FIELD_NAMES) {
    if (correction[name] !== (member[name] ?? '')) changes[name] = correction[name];
  }
  return changes;
}

export function CorrectionDialog({ member }: { member: MemberRecord }): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Correct', icon: Edit2, size: 'small' }}
      title="Correct details"
      description="The member is told, and the old and new values go into the audit log."
      schema={formSchema}
      initialValues={{
        fullName: member.fullName,
        email: member.email,
        phone: formatPhone(member.phone ?? ''),
        dateOfBirth: member.dateOfBirth ?? '',
        pensionNumber: member.pensionNumber ?? '',
        reason: '',
        original: member,
      }}
      submitLabel="Save correction"
      successMessage="Details corrected."
      onSubmit={({ original, ...correction }) =>
        callApi(staffMembersApi.correctMember, {
          params: { memberId: member.id },
          body: selectChanges(original, correction),
        })
      }
    >
      {(form) => (
        <>
          <TextField label="Full name" {...form.bindField('fullName')} />
          <TextField
            label="Email"
            type="email"
            help="Changing it signs the member out and holds their withdrawals for a time."
            {...form.bindField('email')}
          />
          <TextField label="Phone" type="tel" {...form.bindField('phone')} />
          <DateField label="Date of birth" {...form.bindField('dateOfBirth')} />
          <TextField
            label="Pension number"
            placeholder="PEN and 12 digits"
            {...form.bindField('pensionNumber')}
          />
          <TextField label="Reason" help="Kept in the audit log." {...form.bindField('reason')} />
        </>
      )}
    </FormDialog>
  );
}
