import { Appearance } from 'react-native';

import { useAppearanceStore } from '@/store/useAppearanceStore';

/**
 * Applies the rider's light or dark choice to what the system draws, such as the share sheet and
 * the navigation bar. Call it before storage loads. Returns the unsubscribe function.
 */
export function syncSystemAppearance(): () => void {
  return useAppearanceStore.subscribe(({ schemePreference }) =>
    Appearance.setColorScheme(schemePreference === 'system' ? 'unspecified' : schemePreference),
  );
}
