import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** An `IconButton` inside the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colours, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const normalBorderColour = isFocused ? colours.accentText : colours.outline;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colours.card,
            borderColor: error ? colours.danger : normalBorderColour,
          },
        ]}
      >
        {icon && <Icon name={icon} colour={colours.textMuted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colours.textMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: colours.text }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!message && (
        <AppText
          variant="caption"
          colour={error ? colours.danger : colours.textMuted}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: 16,
    fontFamily: FONT_FAMILIES.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
