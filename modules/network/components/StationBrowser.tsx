import type { Station } from '@ekimae/contract/network';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PillSelector } from '@/components/PillSelector';
import { TextField } from '@/components/TextField';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';

import { StationBadge } from './StationBadge';
import { useRailway } from '../hooks/useRailway';
import { getLineStations, getStationLines } from '../services/railway';
import { createStationSearch } from '../services/searchStations';

interface StationBrowserProps {
  onSelect(station: Station): void;
  initialLineId?: string;
  /** Shows a plus on each station that is not a favourite. */
  isAdding?: boolean;
}

/** Finds a station by search or by line. It fills its parent and scrolls by itself. */
export function StationBrowser({ onSelect, initialLineId, isAdding }: StationBrowserProps) {
  const railway = useRailway();
  const { colours } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const favourites = useFavouritesStore((state) => state.favourites);
  const [query, setQuery] = useState('');
  const [lineId, setLineId] = useState(initialLineId);
  const { lines, stations: allStations } = railway.network;
  const searchStations = useMemo(() => createStationSearch(allStations), [allStations]);

  const isSearching = query.trim() !== '';
  const line = isSearching ? undefined : (lines.find(({ id }) => id === lineId) ?? lines[0]);
  const stations = line ? getLineStations(railway, line) : searchStations(query);

  const renderStation = ({ item: station, index }: { item: Station; index: number }) => {
    const stationLines = getStationLines(railway, station);
    const badgeLine = line ?? stationLines[0];
    const otherLineNames = stationLines.filter((other) => other !== line).map(({ name }) => name);
    const isFavourite = favourites.some(({ stationId }) => stationId === station.id);
    const addIcon = isAdding ? (
      <Icon name="add-circle-outline" size={24} colour={colours.accentText} />
    ) : undefined;
    return (
      <View
        style={[
          { backgroundColor: colours.card },
          index === 0 && styles.firstRow,
          index === stations.length - 1 && styles.lastRow,
        ]}
      >
        <ListRow
          title={station.name}
          subtitle={[station.reading, ...otherLineNames].filter(Boolean).join(' · ')}
          accessibilityLabel={[
            station.name,
            ...stationLines.map(({ name }) => name),
            ...(isFavourite ? ['favourite'] : []),
          ].join(', ')}
          leading={badgeLine && <StationBadge station={station} line={badgeLine} />}
          trailing={isFavourite ? <Icon name="star" size={22} colour={colours.accent} /> : addIcon}
          onPress={() => onSelect(station)}
        />
      </View>
    );
  };

  return (
    <>
      <View style={styles.filters}>
        <TextField
          label="Search stations"
          isLabelHidden
          icon="search"
          placeholder="Station name or reading"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                colour={colours.textMuted}
                onPress={() => setQuery('')}
              />
            )
          }
        />
        {line && lines.length > 1 && (
          <PillSelector
            label="Line"
            options={lines.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={line.id}
            onSelect={setLineId}
          />
        )}
      </View>
      <FlatList
        key={line?.id}
        data={stations}
        keyExtractor={(station) => station.id}
        renderItem={renderStation}
        initialNumToRender={14}
        ItemSeparatorComponent={RowDivider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACING.xl }]}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No station found"
            message={`Nothing matches “${query.trim()}”. Check the spelling, or browse by line.`}
            action={{ label: 'Browse by line', onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}

function RowDivider() {
  return <Divider />;
}

const styles = StyleSheet.create({
  filters: { padding: SCREEN_PADDING, paddingBottom: SPACING.sm, gap: SPACING.sm },
  list: { paddingHorizontal: SCREEN_PADDING },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
