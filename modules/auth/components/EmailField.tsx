import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from './FormField';
import { updateAuthDraft } from '../store/useAuthDraftStore';

/** What is typed here carries over between the registration, sign-in and reset forms. */
export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormField
      label="E-mail address"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      onChangeText={(email) => updateAuthDraft({ email })}
      {...props}
    />
  );
}
