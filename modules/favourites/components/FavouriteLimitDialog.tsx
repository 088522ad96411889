import { router } from 'expo-router';

import { ConfirmDialog } from '@/components/ConfirmDialog';

import { MAX_FAVOURITE_COUNT } from '../store/useFavouritesStore';

export function FavouriteLimitDialog({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose(): void;
}) {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`You can keep up to ${MAX_FAVOURITE_COUNT} stations`}
      message="Remove one of your stations to make room for this one."
      confirmLabel="Edit my stations"
      cancelLabel="Not now"
      onConfirm={() => {
        onClose();
        router.navigate('/favourites');
      }}
      onCancel={onClose}
    />
  );
}
