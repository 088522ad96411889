import {
  createRegistrationSchema,
  MAX_NICKNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@ekimae/contract/member';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useServices } from '@/hooks/useServices';

import { ConsentField } from './ConsentField';
import { EmailField } from './EmailField';
import { FormField } from './FormField';
import { FormIntro } from './FormIntro';
import { FormSubmit } from './FormSubmit';
import { PasswordField } from './PasswordField';
import { useAuthMutation } from '../hooks/useAuthMutation';
import { requestCode } from '../services/registrationService';
import { updateAuthDraft, useAuthDraftStore } from '../store/useAuthDraftStore';

export function RegisterScreen() {
  const { clock } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createRegistrationSchema(clock.getNowMs())),
    defaultValues: useAuthDraftStore.getState().draft,
    mode: 'onTouched',
  });
  const codeRequest = useAuthMutation(requestCode, () => router.push('/auth/code'));
  const submitForm = handleSubmit((registration) => {
    useAuthDraftStore.setState({ registration });
    codeRequest.submit(registration.email);
  });

  return (
    <Screen title="Register" subtitle="Step 1 of 2">
      <ScrollContent>
        <FormIntro icon="ticket-outline">
          {"Membership is free. We'll e-mail you a code to confirm your address."}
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
          hint={`At least ${MIN_PASSWORD_LENGTH} characters, with letters and digits`}
          autoComplete="new-password"
          passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; required: lower, upper; required: digit;`}
          returnKeyType="next"
          onChangeText={(password) => updateAuthDraft({ password })}
          onSubmitEditing={() => setFocus('nickname')}
        />
        <FormField
          control={control}
          name="nickname"
          label="Nickname"
          hint={`Up to ${MAX_NICKNAME_LENGTH} characters`}
          autoComplete="nickname"
          returnKeyType="next"
          onChangeText={(nickname) => updateAuthDraft({ nickname })}
          onSubmitEditing={() => setFocus('birthYear')}
        />
        <FormField
          control={control}
          name="birthYear"
          label="Birth year"
          placeholder="YYYY"
          inputMode="numeric"
          maxLength={4}
          autoComplete="birthdate-year"
          returnKeyType="done"
          onChangeText={(birthYear) => updateAuthDraft({ birthYear })}
        />
        <ConsentField control={control} />
        <FormSubmit
          label="Send code"
          error={codeRequest.error}
          isBusy={codeRequest.isPending}
          onPress={submitForm}
        />
        <ActionButton
          variant="text"
          label="Already a member? Sign in"
          onPress={() => router.replace('/auth/sign-in')}
        />
      </ScrollContent>
    </Screen>
  );
}
