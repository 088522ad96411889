import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { selectSchemePreference, useAppearanceStore } from '@/store/useAppearanceStore';

import { ThemePicker } from './ThemePicker';
import { useHasWallpaper } from '../store/useWallpaperStore';

const SCHEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSettings() {
  const schemePreference = useAppearanceStore((state) => state.schemePreference);
  const hasWallpaper = useHasWallpaper();
  return (
    <RowGroup>
      <View style={styles.choices}>
        <ThemePicker />
        <SegmentedControl
          label="Light or dark"
          options={SCHEME_OPTIONS}
          selectedValue={schemePreference}
          onSelect={selectSchemePreference}
        />
      </View>
      <ListRow
        icon="image-outline"
        title="Wallpaper"
        value={hasWallpaper ? 'Your photo' : 'None'}
        onPress={() => router.push('/settings/wallpaper')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choices: { padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
});
