import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SPACE, TEXT_STYLES, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { recordUserActivity } from '@/utils/user-activity';
import { FieldFrame, useFieldBoxStyle } from './field-frame';
import { Icon, type IconName } from './icon';

type NativeInputProps = Omit<
  TextInputProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'
>;

export interface TextFieldProps extends FieldBinding<string>, NativeInputProps {
  label: string;
  isLabelHidden?: boolean;
  help?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    help,
    error,
    icon,
    leading,
    trailing,
    onChange,
    onBlur,
    style,
    ...inputProps
  } = props;
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(error !== undefined, isFocused);
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} help={help} error={error}>
      <View style={boxStyle}>
        {leading ?? (icon && <Icon name={icon} size={18} tone="muted" />)}
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? help}
          placeholderTextColor={palette.muted}
          onChangeText={(text) => {
            recordUserActivity();
            onChange(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { color: palette.text },
            style,
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACE[3], textAlignVertical: 'top' },
});
