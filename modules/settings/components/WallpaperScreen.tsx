import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useServices } from '@/hooks/useServices';

import { HomePreview } from './HomePreview';
import { WallpaperCropScreen } from './WallpaperCropScreen';
import { removeWallpaper } from '../services/wallpaper';
import { useHasWallpaper } from '../store/useWallpaperStore';

export function WallpaperScreen() {
  const services = useServices();
  const hasWallpaper = useHasWallpaper();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const pick = useMutation({ mutationFn: () => services.photoLibrary.pickPhoto() });
  const navigation = useNavigation();

  // On iOS, dragging the photo to the right would otherwise leave the screen.
  useEffect(() => navigation.setOptions({ gestureEnabled: !pick.data }), [navigation, pick.data]);

  if (pick.data) return <WallpaperCropScreen photo={pick.data} onClose={pick.reset} />;
  return (
    <Screen title="Wallpaper">
      <ScrollContent>
        {pick.isError && (
          <Notice
            isError
            icon="alert-circle-outline"
            title="Couldn't open that photo"
            message="Nothing was changed. Try another one."
          />
        )}
        <HomePreview />
        <AppText isMuted isCentred>
          Your photo shows behind your stations on Home while the menu is closed.
        </AppText>
        <ActionButton
          label={hasWallpaper ? 'Change photo' : 'Choose a photo'}
          icon="image-outline"
          isBusy={pick.isPending}
          onPress={() => pick.mutate()}
        />
        {hasWallpaper && (
          <ActionButton
            label="Remove wallpaper"
            variant="outline"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ScrollContent>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        isDestructive
        title="Remove your wallpaper?"
        message="The photo stays in your library."
        confirmLabel="Remove"
        onCancel={() => setIsConfirmingRemoval(false)}
        onConfirm={() => {
          setIsConfirmingRemoval(false);
          void removeWallpaper(services);
        }}
      />
    </Screen>
  );
}
