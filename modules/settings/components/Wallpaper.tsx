import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { useWallpaperStore } from '../store/useWallpaperStore';

/** Fills its parent. With no wallpaper, or an unreadable file, the parent's background shows. */
export function Wallpaper() {
  const { photoLibrary } = useServices();
  const fileName = useWallpaperStore((state) => state.fileName);
  if (fileName === null) return null;
  return (
    <Image
      testID="wallpaper"
      aria-hidden
      source={{ uri: photoLibrary.getWallpaperUri(fileName) }}
      contentFit="cover"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
