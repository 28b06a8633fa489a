import { normalizeForSearch } from '@rumbu/contract';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Button } from './button';
import type { Option } from './chips';
import { Dialog } from './dialog';
import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { RadioRow } from './radio-row';
import { SearchField } from './search-field';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface SelectFieldProps<Value extends string> extends FieldFrameProps {
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: string;
  onChange: (value: Value) => void;
}

function OptionsDialog<Value extends string>(
  props: SelectFieldProps<Value> & { onClose: () => void },
): ReactNode {
  const { label, options, value, onChange, onClose } = props;
  const [search, setSearch] = useState('');
  return (
    <Dialog title={label} onClose={onClose} isScrollable={false}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={search} onChange={setSearch} />
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        data={options.filter((option) =>
          normalizeForSearch(option.label).includes(normalizeForSearch(search)),
        )}
        keyExtractor={(option) => option.value}
        ListEmptyComponent={
          <Text tone="muted" align="center">
            Nothing to choose from.
          </Text>
        }
        renderItem={({ item }) => (
          <RadioRow
            title={item.label}
            isSelected={item.value === value}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
      <Button label="Cancel" variant="grey" onPress={onClose} />
    </Dialog>
  );
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactNode {
  const { label, help, error, icon, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(error !== undefined, isOpen);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame label={label} help={help} error={error}>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? 'not chosen'}`}
        onPress={() => setIsOpen(true)}
        style={[boxStyle, styles.box]}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <Text tone={selectedLabel ? 'text' : 'muted'} style={styles.value}>
          {selectedLabel ?? 'Choose'}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {isOpen && <OptionsDialog {...props} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: SPACE[4] },
  value: { flex: 1 },
  list: { marginHorizontal: -SPACE[4] },
});
