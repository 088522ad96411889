import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/modules/app/components/AppRoot';
import { registerBackgroundTasks } from '@/modules/push/services/registerBackgroundTasks';

import { createDevServices, type DevServices } from './createDevServices';
import { devSettings } from './devSettings';
import { FakeNotificationBanner } from './fakes/FakeNotificationBanner';
import { BeaconSection } from './panel/BeaconSection';
import { ConnectionSection } from './panel/ConnectionSection';
import { ControlPanel } from './panel/ControlPanel';
import { PushSection } from './panel/PushSection';
import { reportFontScale } from './reportFontScale';

declare global {
  /** How browser tests reach the fakes. */
  var ekimaeDev: DevServices;
}

const services = createDevServices();
globalThis.ekimaeDev = services;
registerBackgroundTasks(services);
if (devSettings.fontScale) reportFontScale(devSettings.fontScale);

function DevApp() {
  return (
    <View style={styles.root}>
      <AppRoot services={services} />
      <FakeNotificationBanner notifier={services.notifier} />
      {devSettings.isPanelVisible && (
        <ControlPanel
          clock={services.deviceClock}
          onBackendChange={() => services.queryClient.invalidateQueries()}
        >
          <ConnectionSection offlineSwitch={services.offlineSwitch} />
          <BeaconSection scanner={services.beaconScanner} />
          <PushSection {...services} />
        </ControlPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
