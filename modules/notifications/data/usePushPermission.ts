import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/lib/services';

const PERMISSION_KEY = ['push-permission'];

/** Read again on each return to the app, since it is changed in the system's settings. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    meta: { saved: false },
  });

  async function ask() {
    queryClient.setQueryData(PERMISSION_KEY, await push.requestPermission());
  }

  return { permission, ask };
}
