import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TrackIllustration } from './TrackIllustration';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A picture, a sentence and a way on. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <TrackIllustration icon={icon} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentred>
          {title}
        </AppText>
        <AppText isMuted isCentred>
          {message}
        </AppText>
      </View>
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  texts: { gap: SPACING.sm, maxWidth: 320 },
  action: { minWidth: 200 },
});
