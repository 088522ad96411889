import { SERVICE_STATES } from '@ekimae/contract/status';
import { Fragment } from 'react';

import {
  ON_OFF_OPTIONS,
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelText,
} from './panelParts';
import type { ControlState } from '../control/controlState';

const CLOCK_STEPS_MIN = [1, 6, 30];
const DELAYS_MIN = [0, 4, 15];
const STATE_OPTIONS = SERVICE_STATES.map((state) => ({ label: state, value: state }));

interface SectionProps {
  state: ControlState;
  sendCommand(path: string, body: object): void;
}

export function ClockSection({ state, sendCommand }: SectionProps) {
  const time = new Date(state.nowMs).toLocaleString('en-GB', { timeZone: state.timeZone });
  return (
    <PanelSection title="Clock">
      <PanelRow label={`${time} (${state.timeZone})`}>
        {CLOCK_STEPS_MIN.map((advanceMin) => (
          <PanelButton
            key={advanceMin}
            label={`+${advanceMin} min`}
            onPress={() => sendCommand('/clock', { advanceMin })}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}

export function MembershipSection({ state, sendCommand }: SectionProps) {
  return (
    <PanelSection title="Membership">
      <PanelRow label="Last e-mailed code">
        <PanelText>{state.lastEmailCode ?? 'None yet'}</PanelText>
      </PanelRow>
      {state.areSampleEventsEnabled !== null && (
        <PanelChoice
          label="Sample events"
          options={ON_OFF_OPTIONS}
          value={state.areSampleEventsEnabled}
          onChange={(isEnabled) => sendCommand('/sample-events', { isEnabled })}
        />
      )}
    </PanelSection>
  );
}

export function LinesSection({ state, sendCommand }: SectionProps) {
  return (
    <PanelSection title="Lines">
      {state.lines.map(({ id: lineId, name, state: lineState }) => (
        <Fragment key={lineId}>
          <PanelChoice
            label={`${name}: status`}
            options={STATE_OPTIONS}
            value={lineState}
            onChange={(newState) => sendCommand('/line-status', { lineId, state: newState })}
          />
          <PanelRow label={`${name}: running trains`}>
            {DELAYS_MIN.map((delayMin) => (
              <PanelButton
                key={delayMin}
                label={delayMin === 0 ? 'On time' : `${delayMin} min late`}
                onPress={() => sendCommand('/train-delay', { lineId, delayMin })}
              />
            ))}
          </PanelRow>
        </Fragment>
      ))}
    </PanelSection>
  );
}
