import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services';

/** What the store sells now: nothing, when it can't be reached. An old price is never shown. */
export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const answer = await billing.getProducts();
      return answer.status === 'ready' ? answer.products : [];
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
    meta: { saved: false },
  });
}
