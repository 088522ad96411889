import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/IconButton';
import { useAppTheme } from '@/hooks/useAppTheme';

import { FormField, type FormFieldProps } from './FormField';

export function PasswordField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const { colours } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          colour={colours.textMuted}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
