import { MAX_NICKNAME_LENGTH, memberUpdateSchema } from '@ekimae/contract/member';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';

import { AuthErrorNotice } from './AuthErrorNotice';
import { FormField } from './FormField';
import { useAuthMutation } from '../hooks/useAuthMutation';
import { updateProfile } from '../services/accountService';

export function NicknameRow({ nickname }: { nickname: string }) {
  const [isEditing, setIsEditing] = useState(false);
  // The form outlives the dialog, so a tap outside it loses nothing.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(memberUpdateSchema),
    values: { nickname },
  });
  const update = useAuthMutation(updateProfile, () => setIsEditing(false));
  const submitForm = handleSubmit(update.submit);

  return (
    <>
      <ListRow
        icon="happy-outline"
        title="Nickname"
        value={nickname}
        onPress={() => setIsEditing(true)}
      />
      <ConfirmDialog
        isVisible={isEditing}
        title="Change nickname"
        message={`Up to ${MAX_NICKNAME_LENGTH} characters.`}
        confirmLabel="Save"
        isBusy={update.isPending}
        onConfirm={submitForm}
        onCancel={() => setIsEditing(false)}
      >
        <FormField
          control={control}
          name="nickname"
          label="Nickname"
          autoFocus
          autoComplete="nickname"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <AuthErrorNotice error={update.error} />
      </ConfirmDialog>
    </>
  );
}
