import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { Colours } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'destructive';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColours(variant: ButtonVariant | 'disabled', colours: Colours) {
  switch (variant) {
    case 'primary':
      return { background: colours.accent, content: colours.onAccent };
    case 'destructive':
      return { background: colours.critical, content: colours.onCritical };
    case 'outline':
      return { border: colours.outline, content: colours.text };
    case 'text':
      return { content: colours.accentText };
    case 'disabled':
      return { background: colours.fill, content: colours.textMuted };
  }
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ActionButtonProps) {
  const { colours } = useAppTheme();
  const { background, border, content } = getButtonColours(
    isDisabled ? 'disabled' : variant,
    colours,
  );
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant !== 'text' && { backgroundColor: background },
        border !== undefined && { borderWidth: 1, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={content} />}
      {icon && !isBusy && <Icon name={icon} colour={content} />}
      <AppText variant="label" colour={content} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { fontSize: 16, flexShrink: 1 },
});
