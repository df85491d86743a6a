import type { ReactNode } from 'react';
import {
  Controller,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>;

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? textFieldProps.error}
        />
      )}
    />
  );
}
