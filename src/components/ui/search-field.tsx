import { MAX_SEARCH_LENGTH } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

export function SearchField(props: TextFieldProps): ReactNode {
  const clearButton = (
    <IconButton icon="x" label="Clear search" tone="muted" onPress={() => props.onChange('')} />
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      inputMode="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
