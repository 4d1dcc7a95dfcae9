import { queryOptions } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import type { Photos } from '@/lib/services';
import type { DraftPhoto } from '@/state/drafts';

// The server sweeps away uploads that were never sent, so an old draft's photo goes up again.
const KEY_TRUSTED_MS = 30 * 60 * 1000;

/** A query, so that the preview, which starts the upload, and Send, which waits for it, share one. */
export const uploadQuery = (photos: Photos, photo: DraftPhoto) =>
  queryOptions({
    queryKey: ['upload', photo.id],
    queryFn: async () => {
      // Any blob in a form reaches the server as a file.
      const file = (await photos.toFormPart(photo)) as File;
      return unwrap(api.media.$post({ form: { file } }));
    },
    staleTime: KEY_TRUSTED_MS,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    retryOnMount: false,
    meta: { saved: false },
  });
