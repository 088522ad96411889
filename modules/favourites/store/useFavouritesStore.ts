import type { Station } from '@ekimae/contract/network';
import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

export const MAX_FAVOURITE_COUNT = 10;

const favouriteSchema = z.object({
  stationId: z.string(),
  order: z.number(),
  /** Names the card when the station has left the timetable. */
  name: z.string().catch(''),
  /** The line chosen on an interchange's card. */
  lineId: z.string().nullable().catch(null),
});
export type FavouriteStation = z.infer<typeof favouriteSchema>;

export const useFavouritesStore = createPersistedStore({
  name: 'favourites',
  version: 1,
  schema: z.object({
    /** Ascending by `order`. */
    favourites: z.array(favouriteSchema),
    /** The station shown on Home. */
    currentStationId: z.string().nullable().catch(null),
  }),
  initialState: { favourites: [], currentStationId: null },
});

function getFavourites(): FavouriteStation[] {
  return useFavouritesStore.getState().favourites;
}

function setFavourites(favourites: FavouriteStation[]): void {
  const stationId = useFavouritesStore.getState().currentStationId;
  const current =
    favourites.find((favourite) => favourite.stationId === stationId) ?? favourites[0];
  useFavouritesStore.setState({
    favourites: favourites.map((favourite, order) => ({ ...favourite, order })),
    currentStationId: current?.stationId ?? null,
  });
}

function insertAt(favourites: FavouriteStation[], index: number, favourite: FavouriteStation) {
  return [...favourites.slice(0, index), favourite, ...favourites.slice(index)];
}

export type AddResult = 'added' | 'alreadyAdded' | 'limitReached';

/** Inserts `favourite` at its `order`, as when a removal is undone. */
export function insertFavourite(favourite: FavouriteStation): AddResult {
  const favourites = getFavourites();
  if (favourites.some(({ stationId }) => stationId === favourite.stationId)) return 'alreadyAdded';
  if (favourites.length >= MAX_FAVOURITE_COUNT) return 'limitReached';
  setFavourites(insertAt(favourites, favourite.order, favourite));
  return 'added';
}

export function addFavourite({ id, name }: Pick<Station, 'id' | 'name'>): AddResult {
  return insertFavourite({ stationId: id, name, lineId: null, order: getFavourites().length });
}

export function removeFavourite(stationId: string): void {
  setFavourites(getFavourites().filter((favourite) => favourite.stationId !== stationId));
}

export function moveFavourite(fromIndex: number, toIndex: number): void {
  const moved = getFavourites()[fromIndex];
  if (!moved || toIndex < 0) return;
  const others = getFavourites().filter((favourite) => favourite !== moved);
  setFavourites(insertAt(others, toIndex, moved));
}

export function showFavourite(stationId: string): void {
  useFavouritesStore.setState({ currentStationId: stationId });
}

export function selectFavouriteLine(stationId: string, lineId: string): void {
  setFavourites(
    getFavourites().map((favourite) =>
      favourite.stationId === stationId ? { ...favourite, lineId } : favourite,
    ),
  );
}
