import type { Registration, RegistrationInput } from '@ekimae/contract/member';
import { router } from 'expo-router';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { updateAuthDraft } from '../store/useAuthDraftStore';

const LABEL = 'I agree to the membership terms';

interface ConsentFieldProps {
  control: Control<RegistrationInput, unknown, Registration>;
}

export function ConsentField({ control }: ConsentFieldProps) {
  const { colours } = useAppTheme();
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name: 'consent' });
  const uncheckedColour = error ? colours.danger : colours.outline;

  const toggleConsent = () => {
    onChange(!isChecked);
    updateAuthDraft({ consent: !isChecked });
  };

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={LABEL}
          aria-checked={isChecked}
          onPress={toggleConsent}
          style={[styles.row, styles.grow]}
        >
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={26}
            colour={isChecked ? colours.accentText : uncheckedColour}
          />
          <AppText style={styles.grow}>{LABEL}</AppText>
        </Touchable>
        <Touchable
          role="link"
          aria-label="Read the terms"
          onPress={() => router.push('/auth/terms')}
        >
          <AppText variant="label" colour={colours.accentText} isCentred>
            Read
          </AppText>
        </Touchable>
      </View>
      {error && (
        <AppText variant="caption" colour={colours.danger} role="alert">
          {error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  grow: { flex: 1 },
});
