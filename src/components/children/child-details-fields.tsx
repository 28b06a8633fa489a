import { addCalendarMonths, ADULT_AGE, toLocalDate } from '@rumbu/contract';
import type { ChildDetails } from '@rumbu/contract/api/children';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { CalendarField, TextField } from '@/components/ui';

interface ChildDetailsFieldsProps {
  bindField: (name: keyof ChildDetails) => FieldBinding<string>;
}

export function ChildDetailsFields({ bindField }: ChildDetailsFieldsProps): ReactNode {
  const today = toLocalDate(new Date());
  return (
    <>
      <TextField
        {...bindField('fullName')}
        label="Child's full name"
        help="As it is written on the birth certificate."
        icon="user"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <CalendarField
        {...bindField('dateOfBirth')}
        label="Date of birth"
        minDate={addCalendarMonths(today, -12 * ADULT_AGE)}
        maxDate={today}
      />
    </>
  );
}
