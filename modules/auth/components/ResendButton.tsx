import { ActionButton } from '@/components/ActionButton';
import { useTimeSelector } from '@/hooks/useNow';

import { useAuthDraftStore } from '../store/useAuthDraftStore';

export function ResendButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  const resendAtMs = useAuthDraftStore((state) => state.resendAtMs);
  const waitSeconds = useTimeSelector((nowMs) =>
    Math.max(0, Math.ceil((resendAtMs - nowMs) / 1000)),
  );
  return (
    <ActionButton
      variant="text"
      label={waitSeconds > 0 ? `Send a new code in ${waitSeconds} s` : 'Send a new code'}
      isDisabled={waitSeconds > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
