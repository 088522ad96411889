import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/store/useToastStore';

import { AuthErrorNotice } from './AuthErrorNotice';
import { PasswordField } from './PasswordField';
import { useAuthMutation } from '../hooks/useAuthMutation';
import { deleteAccount } from '../services/accountService';
import { isWrongCredentialError } from '../services/authErrors';
import { deletionFormSchema } from '../validation/formSchemas';

export function DeleteAccountRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { password: '' },
  });
  const deletion = useAuthMutation(async (services, password: string) => {
    await deleteAccount(services, password);
    showToast('Your account has been deleted');
  });
  const isRefused = isWrongCredentialError(deletion.error);

  const closeDialog = () => {
    if (deletion.isPending) return;
    setIsConfirming(false);
    reset();
    deletion.reset();
  };

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete account"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message="Your details, stamps and coupons will be removed for good. Enter your password to confirm."
        confirmLabel="Delete for good"
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={handleSubmit(({ password }) => deletion.submit(password))}
        onCancel={closeDialog}
      >
        <PasswordField
          control={control}
          name="password"
          error={isRefused ? "That password isn't right" : undefined}
        />
        <AuthErrorNotice error={isRefused ? null : deletion.error} />
      </ConfirmDialog>
    </>
  );
}
