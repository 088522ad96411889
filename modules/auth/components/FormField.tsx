import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a form. `error` is for the server's refusal; validation errors win. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...textFieldProps
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      autoCorrect={false}
      // Keeps the keyboard open while the focus moves to the next field.
      submitBehavior={textFieldProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
      {...textFieldProps}
    />
  );
}
