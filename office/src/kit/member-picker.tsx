import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { staffMembersApi } from '@rumbu/contract/staff/members';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { createQuery } from '../api';
import { TextField, type FieldProps } from './fields';
import { TwoLine } from './layout';
import { QueryView } from './query-view';

const RESULT_LIMIT = 5;

/** A member search with its results as radio buttons. The value is a member id, or ''. */
export function MemberPicker({
  label,
  help,
  error,
  value,
  onChange,
}: FieldProps<string>): ReactNode {
  const groupName = useId();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const results = useQuery({
    ...createQuery(staffMembersApi.searchMembers, { query: { search, limit: RESULT_LIMIT } }),
    enabled: search !== '',
  });

  function changeSearch(text: string): void {
    setSearchText(text);
    onChange('');
  }

  return (
    <div className="field">
      <TextField
        type="search"
        label={label}
        help={help}
        error={error}
        placeholder="Name, email, phone or member number"
        value={searchText}
        onChange={changeSearch}
      />
      {search && (
        <QueryView query={results}>
          {({ items }) => (
            <div role="radiogroup" aria-label="Search results" className="choice-list">
              {items.length === 0 && <p className="caption">No member matches that search.</p>}
              {items.map(({ id, fullName, memberNumber, email }) => (
                <label key={id} className="choice">
                  <input
                    type="radio"
                    name={groupName}
                    checked={id === value}
                    onChange={() => onChange(id)}
                  />
                  <TwoLine title={fullName} caption={`${memberNumber} · ${email}`} />
                </label>
              ))}
            </div>
          )}
        </QueryView>
      )}
    </div>
  );
}
