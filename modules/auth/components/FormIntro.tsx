import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** What a form is for. It is short, so that the fields fit above the keyboard. */
export function FormIntro({ icon, children }: { icon: IconName; children: ReactNode }) {
  const { colours } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.intro, { backgroundColor: colours.accentSoft }]}>
      {!isLargeText && <Icon name={icon} size={28} colour={colours.accentText} />}
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    marginBottom: SPACING.xs,
  },
  text: { flex: 1, minWidth: 0 },
});
