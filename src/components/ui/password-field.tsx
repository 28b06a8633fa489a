import { useState, type ReactNode } from 'react';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

export function PasswordField(props: TextFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          tone="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
