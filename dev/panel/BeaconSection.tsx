import type { BeaconId } from '@ekimae/contract/beacon';
import { useStore } from 'zustand';

import { BLUETOOTH_STATUSES, type BluetoothStatus } from '@/services/BeaconScanner';

import { useControlQuery } from './controlClient';
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from './panelParts';
import type { BeaconOption, BeaconOptions } from '../control/beaconRoutes';
import type { FakeBeaconScanner } from '../fakes/FakeBeaconScanner';

const STATUS_LABELS: Record<BluetoothStatus, string> = {
  ready: 'On',
  notRequested: 'Not asked yet',
  poweredOff: 'Off',
  permissionDenied: 'Denied',
  locationDenied: 'Location denied',
  locationImprecise: 'Location approximate',
  locationServicesOff: 'Location off',
  unsupported: 'Unsupported',
};
const STATUS_OPTIONS = BLUETOOTH_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

export function BeaconSection({ scanner }: { scanner: FakeBeaconScanner }) {
  const { status, beaconIdsInRange } = useStore(scanner.store);
  const { data } = useControlQuery<BeaconOptions>('/beacons');

  function toggleBeacon(beaconId: BeaconId) {
    const otherIds = beaconIdsInRange.filter((id) => id !== beaconId);
    const wasInRange = otherIds.length < beaconIdsInRange.length;
    scanner.setBeaconsInRange(wasInRange ? otherIds : [...otherIds, beaconId]);
  }

  const renderOption = ({ label, beaconId }: BeaconOption) => (
    <PanelButton
      key={beaconId}
      label={label}
      isSelected={beaconIdsInRange.includes(beaconId)}
      onPress={() => toggleBeacon(beaconId)}
    />
  );

  return (
    <PanelSection title="Beacons">
      <PanelChoice
        label="Bluetooth"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => scanner.setStatus(value)}
      />
      <PanelRow label="Train beacons in range">{data?.trains.map(renderOption)}</PanelRow>
      <PanelText>
        An alert boards after 20 s in range. Then advance the clock to move the train.
      </PanelText>
      <PanelRow label="Stamp beacons in range">{data?.stampPoints.map(renderOption)}</PanelRow>
      <PanelRow label={`${beaconIdsInRange.length} in range`}>
        <PanelButton label="Clear beacons" onPress={() => scanner.setBeaconsInRange([])} />
      </PanelRow>
    </PanelSection>
  );
}
