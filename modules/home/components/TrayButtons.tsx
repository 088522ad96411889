import { type Href, router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';
import type { Railway } from '@/modules/network/services/railway';
import { showToast } from '@/store/useToastStore';

function openOutings(railway: Railway | undefined): void {
  if (!railway) return showToast('Connection needed to find nearby outings.');
  const { name, outingsUrl } = railway.network;
  if (!outingsUrl) return showToast(`${name} doesn't have an outings site yet.`);
  openBrowserAsync(outingsUrl).catch(() => showToast("Couldn't open the browser."));
}

const createOpener = (href: Href) => () => router.push(href);

const BUTTONS: { label: string; icon: IconName; open(railway: Railway | undefined): void }[] = [
  { label: 'Timetable', icon: 'time-outline', open: createOpener('/timetable') },
  { label: 'Train positions', icon: 'train-outline', open: createOpener('/positions') },
  { label: 'Route map', icon: 'git-network-outline', open: createOpener('/route-map') },
  { label: 'Bus', icon: 'bus-outline', open: createOpener('/bus') },
  {
    label: 'Delay certificate',
    icon: 'document-text-outline',
    open: createOpener('/certificates'),
  },
  { label: 'Nearby outings', icon: 'compass-outline', open: openOutings },
  { label: 'Events', icon: 'ticket-outline', open: createOpener('/events') },
  { label: 'Settings', icon: 'settings-outline', open: createOpener('/settings') },
];

export function TrayButtons() {
  const { colours } = useAppTheme();
  const { railway } = useRailwayQuery();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {BUTTONS.map(({ label, icon, open }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => open(railway)}
          style={isLargeText ? styles.rowButton : styles.gridButton}
        >
          <View style={[styles.tile, { backgroundColor: colours.accentSoft }]}>
            <Icon name={icon} size={24} colour={colours.accentText} />
          </View>
          <AppText
            variant="caption"
            weight="medium"
            isCentred={!isLargeText}
            maxFontSizeMultiplier={isLargeText ? 2 : 1.15}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  gridButton: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 2,
  },
  rowButton: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 12, lineHeight: 15 },
});
