import { useColorScheme } from 'react-native';

import { getTheme, type Theme } from '@/constants/themes';
import { useAppearanceStore } from '@/store/useAppearanceStore';

export function useAppTheme(): Theme {
  const { themeId, schemePreference } = useAppearanceStore();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return getTheme(themeId, schemePreference === 'system' ? systemScheme : schemePreference);
}
