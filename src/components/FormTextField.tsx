import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import TextField, { type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema rejects the value, since the schemas' own messages are technical. */
  invalidMessage: string;
};

/** A `TextField` in a react-hook-form form. An error set with `type: 'server'` shows its message. */
export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={error && (error.type === 'server' ? error.message : invalidMessage)}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...fieldProps}
        />
      )}
    />
  );
}
