import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NARROW_SCREEN_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  isError?: boolean;
}

/** A short message above content. */
export function Notice({ icon, title, message, action, isError }: NoticeProps) {
  const { colours } = useAppTheme();
  const isLargeText = useIsLargeText();
  const isStacked = useWindowDimensions().width < NARROW_SCREEN_WIDTH || isLargeText;
  const colour = isError ? colours.danger : colours.text;
  useAnnouncement(isError ? title : undefined);
  const actionButton = action && (
    <Touchable onPress={action.onPress}>
      <AppText variant="caption" weight="semibold" colour={isError ? colour : colours.accentText}>
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <Card style={[styles.notice, isError && { backgroundColor: colours.dangerSoft }]}>
      <Icon name={icon} size={24} colour={colour} />
      <View style={styles.texts}>
        <AppText variant="label" colour={colour}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" isMuted>
            {message}
          </AppText>
        )}
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  texts: { flex: 1 },
});
