import type { ReactNode, RefObject } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'ref'> & {
  ref?: RefObject<TextInput | null>;
} & Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
  >;

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ref,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: registerInput, value, onChange, onBlur } = field;

  function attachInput(input: TextInput | null): void {
    registerInput(input);
    if (ref) ref.current = input;
  }

  return (
    <TextField
      {...textFieldProps}
      ref={attachInput}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? textFieldProps.error}
    />
  );
}
