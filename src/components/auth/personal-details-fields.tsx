import { addCalendarMonths, ADULT_AGE, toLocalDate } from '@rumbu/contract';
import type { PersonalDetails } from '@rumbu/contract/api/auth';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { CalendarField, EmailField, TextField } from '@/components/ui';

interface PersonalDetailsFieldsProps {
  bindField: (name: keyof PersonalDetails) => FieldBinding<string>;
  /** Pass false when an agent types a member's details, so the phone does not offer the agent's. */
  hasAutofill?: boolean;
  emailHelp?: string;
}

export function PersonalDetailsFields({
  bindField,
  hasAutofill = true,
  emailHelp,
}: PersonalDetailsFieldsProps): ReactNode {
  const latestDateOfBirth = addCalendarMonths(toLocalDate(new Date()), -12 * ADULT_AGE);
  return (
    <>
      <TextField
        label="Full name"
        icon="user"
        help="As it appears on the national ID."
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={hasAutofill ? 'name' : 'off'}
        {...bindField('fullName')}
      />
      <EmailField
        label="Email"
        help={emailHelp}
        autoComplete={hasAutofill ? 'email' : 'off'}
        {...bindField('email')}
      />
      <TextField
        label="Phone number"
        icon="phone"
        inputMode="tel"
        autoComplete={hasAutofill ? 'tel' : 'off'}
        {...bindField('phone')}
      />
      <CalendarField
        label="Date of birth"
        maxDate={latestDateOfBirth}
        // @ts-expect-error React Native maps `bday` on Android and iOS, but its types omit it.
        autoComplete={hasAutofill ? 'bday' : 'off'}
        {...bindField('dateOfBirth')}
      />
    </>
  );
}
