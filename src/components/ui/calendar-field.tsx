import { readTypedDate, toLocalDate } from '@rumbu/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { CalendarDialog } from './calendar-dialog';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface CalendarFieldProps extends TextFieldProps {
  /** Limits of the calendar, as "YYYY-MM-DD". The form's schema validates typed dates. */
  minDate?: string;
  maxDate?: string;
}

/** Adds the slashes that a number keypad lacks: "140" becomes "14/0". */
function insertSlashes(text: string): string {
  return text.replace(/^(\d{2}|\d{2}\/\d{2})(\d)$/, '$1/$2');
}

/** A date, typed or picked. Its value is text that `dateInputSchema` turns into "YYYY-MM-DD". */
export function CalendarField({
  minDate,
  maxDate,
  value,
  onChange,
  help,
  ...props
}: CalendarFieldProps): ReactNode {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = readTypedDate(value);
  return (
    <>
      <TextField
        inputMode="numeric"
        placeholder="DD/MM/YYYY"
        {...props}
        value={date === value ? format(parseISO(date), 'dd/MM/yyyy') : value}
        onChange={(text) => onChange(insertSlashes(text))}
        help={date ? format(parseISO(date), 'EEEE d MMMM yyyy') : help}
        trailing={
          <IconButton
            icon="calendar"
            tone="muted"
            label={`Open calendar for ${props.label.toLowerCase()}`}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={props.label}
          date={date}
          minDate={minDate}
          maxDate={maxDate}
          onPick={(pickedDate) => onChange(toLocalDate(pickedDate))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
