import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { ApiError } from './ApiError';
import type { CacheKey, Fetched, ResponseCache } from '../storage/ResponseCache';

export function createQueryClient(cache: ResponseCache): QueryClient {
  // The default reachability check polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS mounts the app for a background task too.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return new QueryClient({
    queryCache: new QueryCache({
      // Not called for a query that was cancelled or removed meanwhile, as at sign-out.
      onSuccess(data, { meta, queryKey }) {
        if (meta?.isStored) void cache.write(queryKey as CacheKey, data as Fetched<unknown>);
      },
    }),
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.isTransient,
      },
      // A paused mutation would run later without the rider.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
