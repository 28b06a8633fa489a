import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { Row, type RowProps } from './row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
    />
  );
  return <Row {...rowProps} trailing={control} />;
}
