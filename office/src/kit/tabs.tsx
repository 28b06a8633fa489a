import type { KeyboardEvent, ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import type { Option } from './fields';

const KEY_OFFSETS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface TabSelection<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Keeps the selected tab in the URL parameter `name`. The first option is the default. */
export function useTabs<const Value extends string>(
  name: string,
  options: readonly [Option<Value>, ...Option<Value>[]],
): TabSelection<Value> {
  const [searchParams, setSearchParams] = useSearchParams();
  const selected = options.find(({ value }) => value === searchParams.get(name)) ?? options[0];
  return {
    options,
    value: selected.value,
    onChange: (value) =>
      setSearchParams({ ...Object.fromEntries(searchParams), [name]: value }, { replace: true }),
  };
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabSelection<Value> & { label: string }): ReactNode {
  function selectAdjacentTab(event: KeyboardEvent<HTMLElement>): void {
    const offset = KEY_OFFSETS[event.key];
    if (!offset) return;
    const tabs = [...event.currentTarget.querySelectorAll('button')];
    const focusedIndex = tabs.findIndex((tab) => tab === event.target);
    const nextTab = tabs.at((focusedIndex + offset) % tabs.length);
    nextTab?.focus();
    nextTab?.click();
  }

  return (
    <div role="tablist" aria-label={label} className="tabs" onKeyDown={selectAdjacentTab}>
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          role="tab"
          className="tab"
          aria-selected={option.value === value}
          tabIndex={option.value === value ? 0 : -1}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
