import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { goBack } from '@/utils/navigation';

import { AlertSteps } from './AlertSteps';
import { NearestCars } from './NearestCars';
import { describeFailure, describeWarning, type NoticeText } from '../services/alertWording';
import type { AlightAlert } from '../validation/alertSchema';

function describeOutcome({ failure, warning, destinationName }: AlightAlert): NoticeText {
  if (failure) return describeFailure(failure, destinationName);
  if (warning === 'pastDestination') return describeWarning(warning, destinationName);
  return {
    title: `Arrived at ${destinationName}`,
    body: "Your alert has finished. Don't leave anything behind.",
  };
}

export function FinishedAlertView({ alert, onRestart }: { alert: AlightAlert; onRestart(): void }) {
  const isDone = alert.state === 'done';
  const { title, body } = describeOutcome(alert);

  return (
    <ScrollContent>
      {isDone && <AlertSteps state={alert.state} />}
      <EmptyState icon={isDone ? 'flag' : 'notifications-off'} title={title} message={body} />
      {isDone && alert.journey && <NearestCars journey={alert.journey} />}
      {!isDone && <ActionButton label="Set the alert again" onPress={onRestart} />}
      <ActionButton label="Close" variant={isDone ? 'primary' : 'outline'} onPress={goBack} />
    </ScrollContent>
  );
}
