import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { FormSubmit } from './FormSubmit';
import { useAuthMutation } from '../hooks/useAuthMutation';
import { requestPasswordReset } from '../services/accountService';
import { useAuthDraftStore } from '../store/useAuthDraftStore';
import { passwordResetFormSchema } from '../validation/formSchemas';

export function PasswordResetScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { email: useAuthDraftStore.getState().draft.email },
  });
  const request = useAuthMutation(requestPasswordReset);
  const submitForm = handleSubmit(({ email }) => request.submit(email));

  return (
    <Screen title="Reset password">
      <ScrollContent>
        {request.isSuccess ? (
          <EmptyState
            icon="mail-outline"
            title="Check your e-mail"
            message={`If ${request.variables} has an account, a link to set a new password is on its way.`}
            action={{ label: 'Back to sign in', onPress: () => router.dismissTo('/auth/sign-in') }}
          />
        ) : (
          <>
            <FormIntro icon="key-outline">
              {"We'll e-mail you a link to set a new password."}
            </FormIntro>
            <EmailField
              control={control}
              name="email"
              returnKeyType="send"
              onSubmitEditing={() => submitForm()}
            />
            <FormSubmit
              label="Send link"
              error={request.error}
              isBusy={request.isPending}
              onPress={submitForm}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
