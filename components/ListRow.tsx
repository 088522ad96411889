import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, on the right. */
  value?: string;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  accessibilityLabel,
}: ListRowProps) {
  const { colours } = useAppTheme();
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon
            name={icon}
            size={22}
            colour={isDestructive ? colours.danger : colours.accentText}
          />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="label" colour={isDestructive ? colours.danger : undefined}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" isMuted>
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText isMuted style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={18} colour={colours.textMuted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable onPress={onPress} aria-label={label} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  icon: { width: 30, alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
