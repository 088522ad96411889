import { ActionButton } from '@/components/ActionButton';

import { AuthErrorNotice } from './AuthErrorNotice';
import { getAuthErrorCode } from '../services/authErrors';

interface FormSubmitProps {
  label: string;
  /** A failure that belongs to no field. */
  error: unknown;
  isBusy: boolean;
  onPress(): void;
}

/** A form's main button. The failure sits just above it, where the rider is looking. */
export function FormSubmit({ label, error, isBusy, onPress }: FormSubmitProps) {
  return (
    <>
      <AuthErrorNotice error={error} />
      <ActionButton
        label={getAuthErrorCode(error) === 'timeout' ? 'Try again' : label}
        isBusy={isBusy}
        onPress={onPress}
      />
    </>
  );
}
