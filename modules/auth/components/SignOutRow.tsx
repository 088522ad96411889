import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/useToastStore';

import { endSession } from '../services/session';

export function SignOutRow() {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = () => {
    setIsConfirming(false);
    showToast("You've signed out");
    endSession(services).catch((error) => services.crashReporter.recordError(error, 'Signing out'));
  };

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Your stamps and coupons stay in your account, and your favourite stations stay on this phone."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
