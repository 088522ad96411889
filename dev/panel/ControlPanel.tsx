import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { ActivityIndicator, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { AdjustableClock } from '../AdjustableClock';
import type { ControlState } from '../control/controlState';
import { devSettings } from '../devSettings';
import { ClockSection, LinesSection, MembershipSection } from './BackendSections';
import {
  fetchFromControl,
  panelQueryClient,
  useControlCommand,
  useControlQuery,
} from './controlClient';
import { PANEL_COLOURS } from './panelColours';
import { PanelButton } from './panelParts';

interface ControlPanelProps extends PropsWithChildren {
  /** The app's clock. The panel keeps it at the backend's time. */
  clock: AdjustableClock;
  /** Called after a command has changed the backend, so that the app need not wait for a refresh. */
  onBackendChange(): void;
}

/** A frozen clock stays frozen. */
function synchronizeClock(clock: AdjustableClock, backendNowMs: number): void {
  clock.advanceBy(backendNowMs - clock.getNowMs());
}

/** A tab at the screen's edge that opens the controls. `children` are the sections of the fakes. */
export function ControlPanel(props: ControlPanelProps) {
  const { clock } = props;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    // The open panel reports an unreachable control server.
    fetchFromControl<ControlState>('/state').then(
      ({ nowMs }) => synchronizeClock(clock, nowMs),
      () => {},
    );
  }, [clock]);

  return (
    <QueryClientProvider client={panelQueryClient}>
      {isOpen ? (
        <OpenPanel {...props} onClose={() => setIsOpen(false)} />
      ) : (
        <Pressable
          role="button"
          aria-label="Open dev panel"
          hitSlop={12}
          style={styles.tab}
          onPress={() => setIsOpen(true)}
        >
          <Text style={styles.tabText}>{'D\nE\nV'}</Text>
        </Pressable>
      )}
    </QueryClientProvider>
  );
}

function OpenPanel({
  clock,
  onBackendChange,
  onClose,
  children,
}: ControlPanelProps & { onClose(): void }) {
  const { data: state, error: stateError } = useControlQuery<ControlState>('/state');
  const command = useControlCommand(({ nowMs }) => {
    synchronizeClock(clock, nowMs);
    onBackendChange();
  });
  const sendCommand = (path: string, body: object) => command.mutate({ path, body });
  const error = stateError ?? command.error;

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.title}>Dev panel</Text>
        {command.isPending && <ActivityIndicator color={PANEL_COLOURS.selected} />}
        <PanelButton label="Close" onPress={onClose} />
      </View>
      {error && (
        <Text
          style={styles.error}
        >{`Control server ${devSettings.controlUrl}: ${error.message}`}</Text>
      )}
      <ScrollView contentContainerStyle={styles.sections}>
        {state && <ClockSection state={state} sendCommand={sendCommand} />}
        {children}
        {state && <MembershipSection state={state} sendCommand={sendCommand} />}
        {state && <LinesSection state={state} sendCommand={sendCommand} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '62%',
    width: 16,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLOURS.background,
  },
  tabText: { color: PANEL_COLOURS.selected, fontSize: 10, fontWeight: '700', textAlign: 'center' },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '55%',
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: PANEL_COLOURS.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingVertical: 8 },
  title: { flex: 1, color: PANEL_COLOURS.mutedText, fontSize: 15, fontWeight: '700' },
  error: { color: PANEL_COLOURS.errorText, paddingHorizontal: 16, paddingBottom: 8 },
  sections: { gap: 24, paddingHorizontal: 16, paddingBottom: 48 },
});
