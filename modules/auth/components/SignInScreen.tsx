import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { FormSubmit } from './FormSubmit';
import { PasswordField } from './PasswordField';
import { useAuthMutation } from '../hooks/useAuthMutation';
import { signIn } from '../services/accountService';
import { isWrongCredentialError } from '../services/authErrors';
import { updateAuthDraft, useAuthDraftStore } from '../store/useAuthDraftStore';
import { signInFormSchema } from '../validation/formSchemas';

export function SignInScreen() {
  const { email, password } = useAuthDraftStore.getState().draft;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email, password },
  });
  const attempt = useAuthMutation(signIn);
  const isRefused = isWrongCredentialError(attempt.error);
  const submitForm = handleSubmit(attempt.submit);

  return (
    <Screen title="Sign in">
      <ScrollContent>
        <FormIntro icon="person-circle-outline">
          Welcome back. Sign in to see your stamps and coupons.
        </FormIntro>
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          error={isRefused ? "That e-mail address and password don't match" : undefined}
          returnKeyType="go"
          onChangeText={(text) => updateAuthDraft({ password: text })}
          onSubmitEditing={() => submitForm()}
        />
        <FormSubmit
          label="Sign in"
          error={isRefused ? null : attempt.error}
          isBusy={attempt.isPending}
          onPress={submitForm}
        />
        <ActionButton
          variant="text"
          label="Forgot password?"
          onPress={() => router.push('/auth/reset-password')}
        />
        <Divider />
        <AppText isMuted isCentred>
          Not a member yet?
        </AppText>
        <ActionButton
          variant="outline"
          label="Register"
          onPress={() => router.replace('/auth/register')}
        />
      </ScrollContent>
    </Screen>
  );
}
