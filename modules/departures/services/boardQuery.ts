import {
  type BoardsResponse,
  boardsResponseSchema,
  departureSchema,
  MAX_BOARD_STATION_COUNT,
} from '@ekimae/contract/live';
import DataLoader from 'dataloader';

import { createNetworkQuery, RAILWAY_KEY } from '@/modules/network/services/networkQueries';
import { createLiveQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

const BOARD_KEY = ['board'] as const;

const stationBoardSchema = boardsResponseSchema
  .pick({ observedAt: true })
  .extend({ departures: departureSchema.array() });

const loaders = new WeakMap<Services, DataLoader<string, BoardsResponse>>();

export function getBoardKey(stationId: string) {
  return [...BOARD_KEY, stationId] as const;
}

function refreshOutdatedRailway(services: Services, releaseId: string): void {
  const network = services.queryClient.getQueryData(createNetworkQuery(services).queryKey);
  if (network?.value.releaseId === releaseId) return;
  void services.queryClient.invalidateQueries({ queryKey: RAILWAY_KEY }, { cancelRefetch: false });
}

/** Each station has its own query and stored copy, but all observed boards share one request. */
function createBoardLoader(services: Services): DataLoader<string, BoardsResponse> {
  async function fetchBoards(stationIds: readonly string[]) {
    const response = await services.api.get('/v1/boards', boardsResponseSchema, {
      params: { stationIds },
    });
    refreshOutdatedRailway(services, response.releaseId);
    return stationIds.map(() => response);
  }

  /** Adds the other observed boards to the batch, so that their refresh timers stay in step. */
  function scheduleBatch(dispatch: () => void) {
    setTimeout(() => {
      void services.queryClient.refetchQueries({
        queryKey: BOARD_KEY,
        type: 'active',
        fetchStatus: 'idle',
      });
      setTimeout(dispatch);
    });
  }

  return new DataLoader(fetchBoards, {
    cache: false,
    maxBatchSize: MAX_BOARD_STATION_COUNT,
    batchScheduleFn: scheduleBatch,
  });
}

export function createBoardQuery(services: Services, stationId: string) {
  return createLiveQuery(services, {
    queryKey: getBoardKey(stationId),
    schema: stationBoardSchema,
    async fetchValue() {
      const loader = loaders.get(services) ?? createBoardLoader(services);
      loaders.set(services, loader);
      const { observedAt, boards } = await loader.load(stationId);
      return {
        observedAt,
        departures: boards.find((board) => board.stationId === stationId)?.departures ?? [],
      };
    },
  });
}
