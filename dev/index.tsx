import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/modules/app/components/AppRoot';

import { createDevServices, type DevServices } from './createDevServices';
import { devSettings } from './devSettings';
import { ConnectionSection } from './panel/ConnectionSection';
import { ControlPanel } from './panel/ControlPanel';
import { reportFontScale } from './reportFontScale';

declare global {
  /** How browser tests reach the fakes. */
  var ekimaeDev: DevServices;
}

const services = createDevServices();
globalThis.ekimaeDev = services;
if (devSettings.fontScale) reportFontScale(devSettings.fontScale);

function DevApp() {
  return (
    <View style={styles.root}>
      <AppRoot services={services} />
      {devSettings.isPanelVisible && (
        <ControlPanel
          clock={services.deviceClock}
          onBackendChange={() => services.queryClient.invalidateQueries()}
        >
          <ConnectionSection offlineSwitch={services.offlineSwitch} />
        </ControlPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
