import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { api, ApiError, isApiError, unwrap } from '@/lib/api';
import { useServices } from '@/lib/services';
import type { NewMessage, Turn } from '@/schemas/sessions';
import {
  getDraft,
  settleOutgoing,
  takeDraft,
  useHoldsDraft,
  type Draft,
  type DraftPlace,
} from '@/state/drafts';

import { cueFor } from '../logic/chat';
import { inputModeOf } from '../logic/draft';
import { uploadQuery } from './upload';

/** To a child, a turn that the app gave up on is the same as one that the server gave up on. */
export function blameSlowTutor(error: unknown): never {
  throw isApiError(error, 'timeout') ? new ApiError('tutor_timeout') : error;
}

export const postMessage = (id: string, json: NewMessage): Promise<Turn> =>
  unwrap(api.sessions[':id'].messages.$post({ param: { id }, json })).catch(blameSlowTutor);

type Deliver = (message: NewMessage, draft: Draft) => Promise<Turn>;

/** Sends a composer's draft. If that fails in any way, the draft goes back with the same id. */
export function useSendDraft(place: DraftPlace, deliver: Deliver) {
  const queryClient = useQueryClient();
  const { photos, haptics } = useServices();
  const [returnedId, setReturnedId] = useState<string>();

  const { mutate, error, reset, data, variables } = useMutation({
    mutationFn: async (draft: Draft) => {
      const { id, text, photo } = draft;
      const message = { id, text, inputMode: inputModeOf(draft) };
      if (!photo) return deliver(message, draft);
      // The photo's preview explains a failed upload itself.
      const upload = await queryClient.query(uploadQuery(photos, photo)).catch(() => null);
      return upload && deliver({ ...message, ...upload }, draft);
    },
    onSettled: (turn, _error, { photo }) => {
      settleOutgoing(place, turn ? 'delivered' : 'failed');
      setReturnedId(getDraft(place)?.id);
      haptics.play(turn ? cueFor(turn) : 'error');
      if (turn && photo) photos.discard(photo);
    },
  });

  function send() {
    const draft = takeDraft(place);
    if (!draft) return;
    haptics.play('selection');
    mutate(draft);
  }

  // A failure is news only while the composer still holds the draft as it came back.
  const failed = useHoldsDraft(place, returnedId);
  return {
    send,
    error: failed ? error : null,
    dismissError: reset,
    delivered: data ? { draft: variables, sessionId: data.session.id } : undefined,
  };
}

export type Sender = ReturnType<typeof useSendDraft>;
