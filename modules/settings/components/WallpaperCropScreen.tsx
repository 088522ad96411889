import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CropZoomRefType } from 'react-native-zoom-toolkit';

import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import type { CropRectangle, Photo } from '@/services/PhotoLibrary';
import { showToast } from '@/store/useToastStore';
import { playHaptic } from '@/utils/haptics';

import { CropControls } from './CropControls';
import { CropView } from './CropView';
import { saveWallpaper } from '../services/wallpaper';

export function WallpaperCropScreen({ photo, onClose }: { photo: Photo; onClose(): void }) {
  const services = useServices();
  const { bottom } = useSafeAreaInsets();
  const cropRef = useRef<CropZoomRefType>(null);
  const save = useMutation({
    mutationFn: (crop: CropRectangle) => saveWallpaper(services, photo, crop),
    onSuccess() {
      playHaptic('success');
      showToast('Wallpaper set');
      onClose();
    },
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <Screen title="Move and zoom" onBack={onClose}>
      <View style={styles.cropArea}>
        <CropView photo={photo} cropRef={cropRef} />
        {save.isError && (
          <View style={styles.error}>
            <Notice
              isError
              icon="alert-circle-outline"
              title="Couldn't save the wallpaper"
              message="Free up some space and try again."
            />
          </View>
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.lg }]}>
        <CropControls cropRef={cropRef} />
        <ActionButton
          label="Set wallpaper"
          isBusy={save.isPending}
          onPress={() => cropRef.current && save.mutate(cropRef.current.crop().crop)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cropArea: { flex: 1 },
  // It floats, because resizing the crop view would move the photo.
  error: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, bottom: SPACING.md },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm, gap: SPACING.sm },
});
