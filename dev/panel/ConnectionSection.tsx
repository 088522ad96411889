import { useState } from 'react';

import type { OfflineSwitch } from '../OfflineSwitch';
import { ON_OFF_OPTIONS, PanelChoice, PanelSection } from './panelParts';

export function ConnectionSection({ offlineSwitch }: { offlineSwitch: OfflineSwitch }) {
  const [isOffline, setIsOffline] = useState(offlineSwitch.isOffline);

  function changeOffline(value: boolean) {
    offlineSwitch.setOffline(value);
    setIsOffline(value);
  }

  return (
    <PanelSection title="Connection">
      <PanelChoice
        label="Offline"
        options={ON_OFF_OPTIONS}
        value={isOffline}
        onChange={changeOffline}
      />
    </PanelSection>
  );
}
