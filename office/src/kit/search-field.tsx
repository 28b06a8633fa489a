import { MAX_SEARCH_LENGTH } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { Search } from 'react-feather';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  onChange,
  ...input
}: SearchFieldProps): ReactNode {
  return (
    <div className="search">
      <Search size={18} aria-hidden />
      <input
        {...input}
        type="search"
        className="input"
        aria-label={label}
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}
