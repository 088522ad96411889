import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { goBack } from '@/utils/navigation';

import { ActiveAlertView } from './ActiveAlertView';
import { AlertSetup } from './AlertSetup';
import { FinishedAlertView } from './FinishedAlertView';
import { useAlertDispatch } from '../hooks/useAlertDispatch';
import { isAlertActive } from '../services/alertReducer';
import { UNSUPPORTED_TEXT } from '../services/alertWording';
import { useAlertStore } from '../store/useAlertStore';

const TITLE = 'Alighting alert';

export function AlertScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <AlertContent />
    </RailwayScreen>
  );
}

function AlertContent() {
  const params = useLocalSearchParams<{ lineId?: string; stationId?: string; tripId?: string }>();
  const { network, linesById } = useRailway();
  const storedAlert = useAlertStore((stored) => stored.alert);
  // A link that names a line asks for a new alert, not for the outcome of an earlier one.
  const [ignoredAlertId] = useState(
    params.lineId && !isAlertActive(storedAlert) ? storedAlert?.id : undefined,
  );
  const [restartedAlertId, setRestartedAlertId] = useState<string>();
  const dispatch = useAlertDispatch();

  // Leaving the screen clears an alert that has ended, and does not affect an active one.
  useEffect(() => () => dispatch({ type: 'dismissed' }), [dispatch]);

  const alert = storedAlert?.id === ignoredAlertId ? null : storedAlert;
  const lineId = alert?.lineId ?? params.lineId;
  const line = lineId
    ? linesById.get(lineId)
    : network.lines.find(({ alightAlertSupported }) => alightAlertSupported);

  function renderBody() {
    if (alert && isAlertActive(alert)) return <ActiveAlertView alert={alert} />;
    if (alert && alert.state !== 'cancelled' && alert.id !== restartedAlertId) {
      return <FinishedAlertView alert={alert} onRestart={() => setRestartedAlertId(alert.id)} />;
    }
    if (!line?.alightAlertSupported) return <UnsupportedLine />;
    const initialStationId = alert?.destinationStationId ?? params.stationId;
    return <AlertSetup line={line} initialStationId={initialStationId} tripId={params.tripId} />;
  }

  return (
    <Screen title={TITLE} subtitle={line?.name}>
      {renderBody()}
    </Screen>
  );
}

function UnsupportedLine() {
  return (
    <ScrollContent>
      <EmptyState
        icon="notifications-off"
        title="No alerts on this line"
        message={UNSUPPORTED_TEXT}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </ScrollContent>
  );
}
