import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** `useQuery` that makes no request while another screen covers the caller's. */
export function useScreenQuery<Data, Selected = Data, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Data, Error, Selected, Key>,
) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
