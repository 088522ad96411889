import type { LayoutImage } from '@ekimae/contract/stationDetail';
import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

import { createFloorMapQuery, getFloorMapFileName } from '../services/floorMapQuery';

/** Stores `images` for offline use, without re-rendering the caller. */
export function useFloorMapDownloads(images: readonly LayoutImage[]): void {
  const services = useServices();
  // Stations and levels can share a file.
  const imagesByFileName = new Map(images.map((image) => [getFloorMapFileName(image), image]));
  useQueries({
    queries: [...imagesByFileName.values()].map((image) => createFloorMapQuery(services, image)),
    combine: () => null,
  });
}
