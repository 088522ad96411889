import type { LayoutImage } from '@ekimae/contract/stationDetail';
import { queryOptions } from '@tanstack/react-query';

import type { Services } from '@/services/Services';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function getFloorMapFileName({ url }: LayoutImage): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

/** The URI of a floor map. The image is downloaded once, and kept for offline use. */
export function createFloorMapQuery(
  { api, imageStore, crashReporter }: Services,
  image: LayoutImage,
) {
  const fileName = getFloorMapFileName(image);
  return queryOptions({
    queryKey: ['floorMap', fileName],
    staleTime: Infinity,
    initialData: () => imageStore.findUri(fileName) ?? undefined,
    async queryFn() {
      const { data } = await api.send({
        url: image.url,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      try {
        return await imageStore.save(fileName, new Uint8Array(data));
      } catch (error) {
        // With a full disk, the map still shows while the phone is online.
        crashReporter.recordError(error, 'Storing a floor map');
        return api.resolveUrl(image.url);
      }
    },
  });
}
