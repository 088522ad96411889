import { focusManager } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { NotificationPermission } from '@/services/LocalNotifier';

import { PanelButton, PanelChoice, PanelRow, PanelSection } from './panelParts';
import type { FakeBackgroundScheduler } from '../fakes/FakeBackgroundScheduler';
import type { FakeLocalNotifier } from '../fakes/FakeLocalNotifier';
import type { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import type { FakePushGateway } from '../fakes/FakePushGateway';

const PERMISSION_OPTIONS = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
] as const;

const GATEWAY_OPTIONS = [
  { label: 'Accepting', value: false },
  { label: 'Refusing', value: true },
];

const PHOTO_OPTIONS = [
  { label: 'Sample photo', value: 'success' },
  { label: 'Cancelled', value: 'cancelled' },
  { label: 'Unreadable', value: 'unreadable' },
  { label: 'Disk full', value: 'diskFull' },
] as const;

interface PushSectionProps {
  notifier: FakeLocalNotifier;
  pushGateway: FakePushGateway;
  backgroundScheduler: FakeBackgroundScheduler;
  photoLibrary: FakePhotoLibrary;
}

export function PushSection({
  notifier,
  pushGateway,
  backgroundScheduler,
  photoLibrary,
}: PushSectionProps) {
  const { permission } = useStore(notifier.state);
  const { isRefusing } = useStore(pushGateway.state);
  const { outcome } = useStore(photoLibrary.state);

  function changePermission(selected: NotificationPermission): void {
    notifier.setPermission(selected);
    // On a phone, the rider returns to the app from the system settings.
    focusManager.onFocus();
  }

  return (
    <PanelSection title="Notifications and wallpaper">
      <PanelChoice
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={changePermission}
      />
      <PanelChoice
        label="Push gateway"
        options={GATEWAY_OPTIONS}
        value={isRefusing}
        onChange={(value) => pushGateway.setRefusing(value)}
      />
      <PanelRow label="Background task">
        <PanelButton
          label="Run now"
          onPress={() => backgroundScheduler.runTask().catch(console.warn)}
        />
      </PanelRow>
      <PanelChoice
        label="Photo picker"
        options={PHOTO_OPTIONS}
        value={outcome}
        onChange={(value) => photoLibrary.setOutcome(value)}
      />
    </PanelSection>
  );
}
