import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const appearanceSchema = z.object({
  /** An index into `THEME_PRESETS`. */
  themeId: z.number().catch(0),
  schemePreference: z.enum(['system', 'light', 'dark']).catch('system'),
});
export type SchemePreference = z.infer<typeof appearanceSchema>['schemePreference'];

export const useAppearanceStore = createPersistedStore({
  name: 'appearance',
  version: 1,
  schema: appearanceSchema,
  initialState: { themeId: 0, schemePreference: 'system' },
});

export function selectTheme(themeId: number): void {
  useAppearanceStore.setState({ themeId });
}

export function selectSchemePreference(schemePreference: SchemePreference): void {
  useAppearanceStore.setState({ schemePreference });
}
