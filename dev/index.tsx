import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/modules/app/components/AppRoot';

import { createDevServices, type DevServices } from './createDevServices';
import { devSettings } from './devSettings';
import { ControlPanel } from './panel/ControlPanel';

declare global {
  /** How browser tests reach the fakes. */
  var ekimaeDev: DevServices;
}

const services = createDevServices();
globalThis.ekimaeDev = services;

function DevApp() {
  return (
    <View style={styles.root}>
      <AppRoot services={services} />
      {devSettings.isPanelVisible && (
        <ControlPanel
          clock={services.deviceClock}
          onBackendChange={() => services.queryClient.invalidateQueries()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
