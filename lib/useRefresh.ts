import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * A tab stays mounted, so it asks for these queries again whenever it comes into focus. Returns
 * the same refresh, for a pull. `queryKeys` must keep its identity between renders.
 */
export function useRefresh(queryKeys: readonly QueryKey[]) {
  const queryClient = useQueryClient();
  const refresh = useCallback(
    () =>
      Promise.all(
        queryKeys.map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
        )
      ),
    [queryClient, queryKeys]
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return refresh;
}
