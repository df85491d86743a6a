import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BareInput } from './BareInput';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';
import type { BaseInputProps } from './TextInputContext';

export interface TextFieldProps extends FieldProps, BaseInputProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 50, paddingVertical: 12 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  withTrailing: { paddingRight: 2 },
});

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        {icon && <Icon icon={icon} color="secondaryText" />}
        <BareInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}
