import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { Touchable } from './touchable';

interface RadioRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps): ReactNode {
  const mark = (
    <Icon name={isSelected ? 'check-circle' : 'circle'} tone={isSelected ? 'primary' : 'muted'} />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <Row {...rowProps} trailing={mark} />
    </Touchable>
  );
}
