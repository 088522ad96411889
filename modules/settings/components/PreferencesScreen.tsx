import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { AccountSettingsRow } from '@/modules/auth/components/AccountSettingsRow';
import { SignOutRow } from '@/modules/auth/components/SignOutRow';
import { useMember } from '@/modules/auth/hooks/useMember';
import { BluetoothSettingsRow } from '@/modules/beacons/components/BluetoothSettingsRow';
import { DisruptionAlertSettings } from '@/modules/push/components/DisruptionAlertSettings';

import { AboutSettings } from './AboutSettings';
import { AppearanceSettings } from './AppearanceSettings';

export function PreferencesScreen() {
  const member = useMember();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <SectionTitle>Disruption alerts</SectionTitle>
        <DisruptionAlertSettings />
        <SectionTitle>Appearance</SectionTitle>
        <AppearanceSettings />
        <RowGroup>
          <BluetoothSettingsRow />
          <AccountSettingsRow />
          {member && <SignOutRow />}
        </RowGroup>
        <SectionTitle>About</SectionTitle>
        <AboutSettings />
      </ScrollContent>
    </Screen>
  );
}
