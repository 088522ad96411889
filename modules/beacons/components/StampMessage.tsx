import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface StampMessageProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** Buttons, and anything else below the message. */
  children?: ReactNode;
}

export function StampMessage({ picture, title, message, children }: StampMessageProps) {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentred>
          {title}
        </AppText>
        <AppText isMuted isCentred>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  picture: { height: 152, alignItems: 'center', justifyContent: 'center' },
  texts: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
