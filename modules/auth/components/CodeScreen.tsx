import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSchema,
  type Registration,
} from '@ekimae/contract/member';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { FONT_FAMILIES } from '@/constants/typography';
import { showToast } from '@/store/useToastStore';
import { playHaptic } from '@/utils/haptics';

import { AuthErrorNotice } from './AuthErrorNotice';
import { FormField } from './FormField';
import { FormIntro } from './FormIntro';
import { FormSubmit } from './FormSubmit';
import { ResendButton } from './ResendButton';
import { useAuthMutation } from '../hooks/useAuthMutation';
import { findCodeFieldError } from '../services/authErrors';
import { completeRegistration, requestCode } from '../services/registrationService';
import { useAuthDraftStore } from '../store/useAuthDraftStore';
import { codeFormSchema } from '../validation/formSchemas';

export function CodeScreen() {
  // Read once: a successful registration clears the store while this screen is still closing.
  const [registration] = useState(() => useAuthDraftStore.getState().registration);
  if (!registration) return <Redirect href="/auth/register" />;
  return (
    <Screen title="Check your e-mail" subtitle="Step 2 of 2">
      <CodeForm registration={registration} />
    </Screen>
  );
}

function CodeForm({ registration }: { registration: Registration }) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const confirmation = useAuthMutation(async (services, code: string) => {
    await completeRegistration(services, registration, code);
    playHaptic('success');
    showToast(`Welcome, ${registration.nickname}`);
  });
  const resend = useAuthMutation(requestCode, () => {
    reset();
    confirmation.reset();
    showToast('A new code is on its way');
  });
  const fieldError = findCodeFieldError(confirmation.error);

  const submitIfComplete = (text: string) => {
    const { data: code } = codeSchema.safeParse(text);
    if (code) confirmation.submit(code);
    else if (fieldError) confirmation.reset();
  };
  const openSignIn = () => {
    router.dismissAll();
    router.replace('/auth/sign-in');
  };

  return (
    <ScrollContent>
      <FormIntro icon="mail-outline">
        We sent a code to{'\n'}
        <AppText weight="semibold">{registration.email}</AppText>
      </FormIntro>
      <FormField
        control={control}
        name="code"
        label="Confirmation code"
        hint={`${CODE_LENGTH} digits, valid for ${CODE_LIFETIME_MINUTES} minutes`}
        error={fieldError}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={submitIfComplete}
        style={styles.code}
      />
      <FormSubmit
        label="Confirm"
        error={fieldError ? null : confirmation.error}
        isBusy={confirmation.isPending}
        onPress={handleSubmit(({ code }) => confirmation.submit(code))}
      />
      <AuthErrorNotice error={resend.error} />
      <ResendButton isBusy={resend.isPending} onPress={() => resend.submit(registration.email)} />
      <Notice
        icon="help-circle-outline"
        title="No code?"
        message="Look in your spam folder. If you're already a member, we sent a reminder instead."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontSize: 28,
    fontFamily: FONT_FAMILIES.bold,
    fontVariant: ['tabular-nums'],
    letterSpacing: 6,
    textAlign: 'center',
  },
});
