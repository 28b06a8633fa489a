import { formatDate, readTypedDate } from '@rumbu/contract';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { useId, type ChangeEvent, type ComponentProps, type ReactNode } from 'react';
import { ChevronDown, FileText, Upload } from 'react-feather';
import { IconDisc } from './icon-disc';
import { TwoLine } from './layout';

export interface FieldProps<Value> extends FieldBinding<Value> {
  label: string;
  help?: string;
}

interface ControlAttributes {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldFrameProps extends Pick<FieldProps<unknown>, 'label' | 'help' | 'error'> {
  children: (attributes: ControlAttributes) => ReactNode;
}

function FieldNote({ id, help, error }: { id: string; help?: string; error?: string }): ReactNode {
  if (error)
    return (
      <p id={id} role="alert" className="field-error">
        {error}
      </p>
    );
  return (
    help && (
      <p id={id} className="caption">
        {help}
      </p>
    )
  );
}

function FieldFrame({ label, help, error, children }: FieldFrameProps): ReactNode {
  const id = useId();
  const noteId = useId();
  return (
    <div className="field">
      <label htmlFor={id} className="field-label">
        {label}
      </label>
      {children({
        id,
        className: 'input',
        'aria-invalid': Boolean(error),
        'aria-describedby': error || help ? noteId : undefined,
      })}
      <FieldNote id={noteId} help={help} error={error} />
    </div>
  );
}

type TextFieldProps = FieldProps<string> &
  Pick<
    ComponentProps<'input'>,
    'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'placeholder' | 'min' | 'max'
  >;

/** With `type="date"`, the value is YYYY-MM-DD. */
export function TextField({ label, help, error, onChange, ...input }: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={label} help={help} error={error}>
      {(attributes) => (
        <input
          autoComplete="off"
          {...input}
          {...attributes}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    </FieldFrame>
  );
}

/** Repeats the date in words, because the browser's locale may put the month before the day. */
export function DateField(props: Omit<TextFieldProps, 'type' | 'help'>): ReactNode {
  const date = readTypedDate(props.value);
  return <TextField {...props} type="date" help={date ? formatDate(date) : undefined} />;
}

export function TextAreaField({
  value,
  onChange,
  onBlur,
  ...frame
}: FieldProps<string>): ReactNode {
  return (
    <FieldFrame {...frame}>
      {(attributes) => (
        <textarea
          {...attributes}
          rows={3}
          value={value}
          onBlur={onBlur}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    </FieldFrame>
  );
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  options: readonly Option<Value>[];
  /** The label of a first option whose value is the empty string. */
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  placeholder,
  value,
  onChange,
  onBlur,
  ...frame
}: SelectFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...frame}>
      {(attributes) => (
        <div className="select">
          <select
            {...attributes}
            value={value}
            onBlur={onBlur}
            onChange={(event) => onChange(event.target.value as Value)}
          >
            {placeholder && <option value="">{placeholder}</option>}
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown size={18} aria-hidden />
        </div>
      )}
    </FieldFrame>
  );
}

export function FileField({
  label,
  help,
  error,
  accept,
  value,
  onChange,
}: FieldProps<File | null> & { accept: string }): ReactNode {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    onChange(target.files?.[0] ?? null);
    // Otherwise, choosing the same file again after correcting it fires no change event.
    target.value = '';
  }

  return (
    <FieldFrame label={label} help={help} error={error}>
      {({ className, ...attributes }) => (
        <div className={`${className} drop-zone`}>
          <input {...attributes} type="file" accept={accept} title="" onChange={handleChange} />
          <IconDisc icon={value ? FileText : Upload} />
          <TwoLine
            title={<strong>{value?.name ?? 'Choose a file'}</strong>}
            caption={value ? 'Choose or drop another file' : 'or drop it here'}
          />
        </div>
      )}
    </FieldFrame>
  );
}

export function CheckboxField({
  label,
  help,
  error,
  value,
  onChange,
}: FieldProps<boolean>): ReactNode {
  const noteId = useId();
  return (
    <div className="field">
      <label className="choice">
        <input
          type="checkbox"
          checked={value}
          aria-describedby={error || help ? noteId : undefined}
          onChange={(event) => onChange(event.target.checked)}
        />
        {label}
      </label>
      <FieldNote id={noteId} help={help} error={error} />
    </div>
  );
}
