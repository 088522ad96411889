import { getEventPhase, type RallyEvent } from '@ekimae/contract/events';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTimeSelector } from '@/hooks/useNow';

import { BluetoothGuidanceSheet } from './BluetoothGuidanceSheet';
import { IconDisc } from './IconDisc';
import { ScanPulse } from './ScanPulse';
import { StampMessage } from './StampMessage';
import { StampResult } from './StampResult';
import { useBluetoothStatus } from '../hooks/useBluetoothStatus';
import { useStampScan } from '../hooks/useStampScan';
import { BLUETOOTH_GUIDANCE } from '../services/bluetoothGuidance';
import { getProblemForError, STAMP_PROBLEMS, type StampProblem } from '../services/stampProblems';

const DISC_SIZE = 104;

export function StampCollector({ event }: { event: RallyEvent }) {
  const phase = useTimeSelector((nowMs) => getEventPhase(event, nowMs));
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { status, requestAccess } = useBluetoothStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRunning = phase === 'running';
  const canScan = isRunning && isOnline && isFocused && status === 'ready';
  const { outcome, scanAgain } = useStampScan(event.id, canScan);

  useEffect(() => {
    if (isRunning) void requestAccess().then((result) => setIsSheetVisible(result !== 'ready'));
  }, [isRunning, requestAccess]);

  const renderProblem = ({ icon, title, message, canRetry }: StampProblem) => (
    <StampMessage
      picture={<IconDisc icon={icon} size={DISC_SIZE} />}
      title={title}
      message={message}
    >
      {canRetry && <ActionButton label="Try again" onPress={scanAgain} />}
    </StampMessage>
  );

  if (outcome?.type === 'recognised') return <StampResult response={outcome.response} />;
  if (phase !== 'running') return renderProblem(STAMP_PROBLEMS[phase]);
  if (status && status !== 'ready' && status !== 'notRequested') {
    const { icon, title } = BLUETOOTH_GUIDANCE[status];
    return (
      <StampMessage
        picture={<IconDisc icon={icon} size={DISC_SIZE} />}
        title={title}
        message="Your phone needs it to find the stamp point."
      >
        <ActionButton label="Show me how" onPress={() => setIsSheetVisible(true)} />
        <BluetoothGuidanceSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      </StampMessage>
    );
  }
  if (!isOnline) return renderProblem(STAMP_PROBLEMS.offline);
  if (outcome?.type === 'notFound') return renderProblem(STAMP_PROBLEMS.notFound);
  if (outcome?.type === 'failed') return renderProblem(getProblemForError(outcome.errorCode));
  return (
    <StampMessage
      picture={<ScanPulse icon="bluetooth" />}
      title="Looking for a stamp point"
      message="Stay close to it for a few seconds."
    />
  );
}
