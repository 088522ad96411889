import type { Station } from '@ekimae/contract/network';
import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useBoardColours } from '@/hooks/useBoardColours';
import {
  selectFavouriteLine,
  useFavouritesStore,
} from '@/modules/favourites/store/useFavouritesStore';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { getStationLines } from '@/modules/network/services/railway';
import { StatusBanner } from '@/modules/status/components/StatusBanner';

import { BoardCard } from './BoardCard';
import { BoardSkeleton } from './BoardSkeleton';
import { BoardMessage, SectionRows } from './SectionRows';
import { SourceLabel } from './SourceLabel';
import { StationCardAge } from './StationCardAge';
import { StationCardHeader } from './StationCardHeader';
import { StationCardLinks } from './StationCardLinks';
import { useStationDepartures } from '../hooks/useStationDepartures';
import { getSectionDisplay } from '../services/departureDisplay';
import { isBoardGreyed } from '../services/isBoardGreyed';
import { getDirectionKey } from '../services/upcomingDepartures';

/** The line whose trains the card shows. A favourite remembers it. */
function useSelectedLine(station: Station) {
  const railway = useRailway();
  const favourite = useFavouritesStore(({ favourites }) =>
    favourites.find(({ stationId }) => stationId === station.id),
  );
  const [unsavedLineId, setUnsavedLineId] = useState<string>();
  // Stable across clock ticks, so that the card's header and banner do not re-render.
  return useMemo(() => {
    const lines = getStationLines(railway, station);
    const lineId = favourite?.lineId ?? unsavedLineId ?? station.directions[0]?.lineId;
    return {
      lines,
      selectedLine: lines.find(({ id }) => id === lineId) ?? lines[0],
      onSelectLine: favourite
        ? (id: string) => selectFavouriteLine(station.id, id)
        : setUnsavedLineId,
    };
  }, [railway, station, favourite, unsavedLineId]);
}

/** A station's name, its lines' status, and the next three trains in each direction. */
export function StationCard({
  station,
  hasStationLink = true,
}: {
  station: Station;
  hasStationLink?: boolean;
}) {
  const selection = useSelectedLine(station);
  const { query, age, context, departures, isLoaded, isTimetablePublished } = useStationDepartures(
    station.id,
  );
  const sections = station.directions
    .filter(({ lineId }) => lineId === selection.selectedLine?.id)
    .map((direction) => {
      const key = getDirectionKey(direction);
      const display = getSectionDisplay(
        departures.filter((departure) => getDirectionKey(departure) === key),
        context,
      );
      return { key, towards: direction.towards, ...display };
    });
  const isGreyed = isBoardGreyed(age, sections);
  const board = useBoardColours(isGreyed);

  function renderDepartures() {
    if (!isTimetablePublished && departures.length === 0) {
      return (
        <BoardMessage
          icon="calendar-outline"
          text="Timetable not available for today"
          isGreyed={isGreyed}
        />
      );
    }
    if (!isLoaded && query.isPaused) {
      return (
        <BoardMessage
          icon="cloud-offline-outline"
          text="Trains will appear as soon as you have a signal."
          isGreyed={isGreyed}
        />
      );
    }
    if (!isLoaded && query.isError) {
      return (
        <Touchable onPress={() => query.refetch()}>
          <BoardMessage
            icon="refresh"
            text="Couldn't load the trains. Tap to try again."
            isGreyed={isGreyed}
          />
        </Touchable>
      );
    }
    if (!isLoaded) return <BoardSkeleton sectionCount={sections.length} />;
    if (sections.length === 0) {
      return (
        <BoardMessage
          icon="flag-outline"
          text="Trains on this line end here."
          isGreyed={isGreyed}
        />
      );
    }
    return sections.map((section) => (
      <Fragment key={section.key}>
        <View style={styles.sectionHeader}>
          <AppText
            variant="caption"
            weight="semibold"
            role="heading"
            colour={board.textMuted}
            style={styles.towards}
          >
            Towards {section.towards}
          </AppText>
          {section.source === 'scheduled' && (
            <SourceLabel text="Scheduled" isLive={false} colour={board.textMuted} />
          )}
          {section.source === 'live' && !age?.problem && (
            <SourceLabel text="Live" isLive colour={board.textMuted} />
          )}
        </View>
        <SectionRows section={section} variant="card" isGreyed={isGreyed} />
      </Fragment>
    ));
  }

  return (
    <BoardCard isGreyed={isGreyed}>
      <StationCardHeader station={station} {...selection} isGreyed={isGreyed} />
      <StatusBanner
        lines={selection.lines}
        selectedLineId={selection.selectedLine?.id}
        isGreyed={isGreyed}
      />
      {age && (age.problem !== null || isGreyed) && (
        <StationCardAge age={age} isGreyed={isGreyed} />
      )}
      <View style={styles.departures}>{renderDepartures()}</View>
      <StationCardLinks
        stationId={station.id}
        hasStationLink={hasStationLink}
        isGreyed={isGreyed}
      />
    </BoardCard>
  );
}

const styles = StyleSheet.create({
  departures: { marginTop: SPACING.xs },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  towards: { flexShrink: 1 },
});
