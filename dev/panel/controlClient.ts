import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';

import type { ControlState } from '../control/controlState';
import { devSettings } from '../devSettings';

const REFRESH_INTERVAL_MS = 3_000;

const controlClient = axios.create({ baseURL: devSettings.controlUrl, timeout: 30_000 });

/** Separate from the app's client, and unaffected by the panel's offline switch. */
export const panelQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export async function fetchFromControl<Body>(path: string): Promise<Body> {
  return (await controlClient.get<Body>(path)).data;
}

/** Polls `GET path` of the control server while the calling section is shown. */
export function useControlQuery<Body>(path: string) {
  return useQuery({
    queryKey: [path],
    queryFn: () => fetchFromControl<Body>(path),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Posts a command, passes the resulting state to `onApplied`, and refreshes every section. */
export function useControlCommand(onApplied: (state: ControlState) => void) {
  return useMutation({
    mutationFn: async ({ path, body }: { path: string; body: object }) =>
      (await controlClient.post<ControlState>(path, body)).data,
    onSuccess: onApplied,
    onSettled: () => panelQueryClient.invalidateQueries(),
  });
}
