import type { Station, StationDirection } from '@ekimae/contract/network';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PillSelector } from '@/components/PillSelector';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StationScreen } from '@/modules/network/components/StationScreen';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useServiceDate } from '@/modules/network/hooks/useServiceDate';
import { getStationLines } from '@/modules/network/services/railway';
import { DisruptionBanner } from '@/modules/status/components/StatusBanner';
import { useSuspendedLineIds } from '@/modules/status/hooks/useSuspendedLineIds';
import { PinnedControls } from '@/modules/trains/components/PinnedControls';
import { usePreferredLineId } from '@/modules/trains/hooks/usePreferredLineId';
import { formatDate } from '@/utils/formatTime';

import { DayTimetableView } from './DayTimetableView';
import { type DayChoice, listDayChoices } from '../services/dayChoices';

const UNBROKEN_DATE_PATTERN = 'EEE\u00A0d\u00A0MMM';

export function TimetableScreen() {
  return (
    <StationScreen title="Timetable" canChangeStation>
      {(station) => {
        const [defaultDirection] = station.directions;
        if (!defaultDirection) return <NoDepartures station={station} />;
        return <StationTimetable station={station} defaultDirection={defaultDirection} />;
      }}
    </StationScreen>
  );
}

function NoDepartures({ station }: { station: Station }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="train-outline"
        title="No departures"
        message={`No trains take passengers from ${station.name} in the current timetable.`}
        action={{ label: 'Open the route map', onPress: () => router.push('/route-map') }}
      />
    </ScrollContent>
  );
}

/** Three or more choices need two lines each, which leaves room to name every date. */
function formatDayLabel(
  { name, day }: DayChoice,
  today: string,
  isSelected: boolean,
  choiceCount: number,
) {
  if (choiceCount > 2)
    return `${name}\n${day.date === today ? 'today' : formatDate(day.date, 'd MMM')}`;
  if (day.date === today) return `${name} · today`;
  return isSelected ? `${name} · ${formatDate(day.date, UNBROKEN_DATE_PATTERN)}` : name;
}

function StationTimetable({
  station,
  defaultDirection,
}: {
  station: Station;
  defaultDirection: StationDirection;
}) {
  const railway = useRailway();
  const today = useServiceDate();
  const params = useLocalSearchParams<{ direction?: string }>();
  const [chosenLineId, setChosenLineId] = useState(usePreferredLineId(station.id));
  const [chosenDirection, setChosenDirection] = useState(params.direction);
  const [chosenDayName, setChosenDayName] = useState<DayChoice['name']>();

  const lines = getStationLines(railway, station).filter((line) =>
    station.directions.some(({ lineId }) => lineId === line.id),
  );
  const lineId = lines.find((line) => line.id === chosenLineId)?.id ?? defaultDirection.lineId;
  const directions = station.directions.filter((candidate) => candidate.lineId === lineId);
  const { direction } =
    directions.find((candidate) => candidate.direction === chosenDirection) ??
    directions[0] ??
    defaultDirection;
  const dayChoices = listDayChoices(railway.calendar.days, today);
  const dayChoice =
    dayChoices.find(({ name }) => name === chosenDayName) ??
    dayChoices.find(({ day }) => day.date === today);
  const otherDayChoice = dayChoices.find((choice) => choice !== dayChoice);
  const isSuspended = useSuspendedLineIds().includes(lineId);

  return (
    <>
      <PinnedControls>
        {lines.length > 1 && (
          <PillSelector
            label="Line"
            options={lines.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={lineId}
            onSelect={setChosenLineId}
          />
        )}
        <SegmentedControl<string>
          label="Direction"
          options={directions.map((option) => ({
            value: option.direction,
            label: `To ${option.towards}`,
          }))}
          selectedValue={direction}
          onSelect={setChosenDirection}
        />
        <SegmentedControl
          label="Day"
          options={dayChoices.map((choice) => ({
            value: choice.name,
            label: formatDayLabel(choice, today, choice === dayChoice, dayChoices.length),
          }))}
          selectedValue={dayChoice?.name}
          onSelect={setChosenDayName}
        />
        {dayChoice?.day.date === today && (
          <DisruptionBanner lines={lines.filter((line) => line.id === lineId)} />
        )}
      </PinnedControls>
      <DayTimetableView
        stationId={station.id}
        lineId={lineId}
        direction={direction}
        day={dayChoice?.day}
        isSuspended={isSuspended}
        otherDayAction={
          otherDayChoice && {
            label: `Show ${otherDayChoice.name} trains`,
            onPress: () => setChosenDayName(otherDayChoice.name),
          }
        }
      />
    </>
  );
}
