import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

export const useWallpaperStore = createPersistedStore<{ fileName: string | null }>({
  name: 'wallpaper',
  version: 1,
  schema: z.object({ fileName: z.string().nullable() }),
  initialState: { fileName: null },
});

export function useHasWallpaper(): boolean {
  return useWallpaperStore((state) => state.fileName !== null);
}
