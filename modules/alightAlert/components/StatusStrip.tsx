import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface StatusStripProps {
  icon: IconName;
  text: string;
  tone: 'highlight' | 'urgent' | 'neutral';
}

/** The band at the foot of the alert's card, which says what the rider should do now. */
export function StatusStrip({ icon, text, tone }: StatusStripProps) {
  const { colours } = useAppTheme();
  useAnnouncement(text);
  const [backgroundColor, colour] = {
    highlight: [colours.warning, colours.onWarning],
    urgent: [colours.critical, colours.onCritical],
    neutral: [colours.accentSoft, colours.text],
  }[tone];
  return (
    <View accessible style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={22} colour={colour} />
      <AppText variant="label" colour={colour} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
