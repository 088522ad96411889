import { useEffect } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FakeLocalNotifier } from './FakeLocalNotifier';
import { PANEL_COLOURS } from '../panel/panelColours';

const SCHEDULE_POLL_INTERVAL_MS = 500;

/** Stands in for the system: displays the last notification, and fires the scheduled ones. */
export function FakeNotificationBanner({ notifier }: { notifier: FakeLocalNotifier }) {
  const { banner } = useStore(notifier.state);

  // The dev clock can jump, so a timer per notification would fire at the wrong time.
  useEffect(() => {
    const timer = setInterval(() => notifier.fireDueNotifications(), SCHEDULE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifier]);

  if (!banner) return null;
  return (
    <View testID="notification-banner" style={styles.banner}>
      <Pressable role="button" style={styles.content} onPress={() => notifier.tap(banner.id)}>
        <Text style={styles.source}>
          EKIMAE{banner.channel === 'alightAlert' && ' · TIME SENSITIVE'}
        </Text>
        <Text style={styles.title}>{banner.title}</Text>
        <Text style={styles.text}>{banner.body}</Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Dismiss notification"
        style={styles.dismiss}
        onPress={() => notifier.dismissBanner()}
      >
        <Text style={styles.title}>✕</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    zIndex: 10,
    flexDirection: 'row',
    borderRadius: 18,
    backgroundColor: PANEL_COLOURS.control,
    boxShadow: '0px 4px 16px rgba(0, 0, 0, 0.35)',
  },
  content: { flex: 1, padding: 14, gap: 2 },
  source: { color: PANEL_COLOURS.mutedText, fontSize: 11 },
  title: { color: PANEL_COLOURS.text, fontSize: 15, fontWeight: '700' },
  text: { color: PANEL_COLOURS.text, fontSize: 14 },
  dismiss: { width: 48, alignItems: 'center', justifyContent: 'center' },
});
