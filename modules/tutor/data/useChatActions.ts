import { useQueryClient } from '@tanstack/react-query';

import { api, isApiError, unwrap } from '@/lib/api';
import { useServices } from '@/lib/services';
import { useAction } from '@/lib/useAction';
import type { Turn } from '@/schemas/sessions';
import type { DraftPlace } from '@/state/drafts';

import { withTurn, type Chat } from '../logic/chat';
import { chatKey, useSaveChat } from './useChat';
import { blameSlowTutor, postMessage, useSendDraft } from './useSendDraft';

export function useChatActions(place: DraftPlace, chat: Chat) {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const saveChat = useSaveChat();
  const { id } = chat.session;
  const session = api.sessions[':id'];
  const queryKey = chatKey(id);
  const latest = () => queryClient.getQueryData<Chat>(queryKey) ?? chat;

  async function record(request: Promise<Turn>) {
    try {
      const turn = await request;
      saveChat(withTurn(latest(), turn));
      return turn;
    } catch (error) {
      // The session may have ended or changed, or the turn was stored and only its reply lost.
      if (!isApiError(error, 'offline', 'rate_limited')) {
        void queryClient.invalidateQueries({ queryKey });
      }
      throw error;
    }
  }

  const reveal = useAction({
    mutationFn: () => record(unwrap(session.reveal.$post({ param: { id } })).catch(blameSlowTutor)),
    onSuccess: () => haptics.play('tap'),
  });
  const finish = useAction({
    mutationFn: () => unwrap(session.finish.$post({ param: { id } })),
    onSuccess: (finished) => saveChat({ ...latest(), session: finished }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
  const sender = useSendDraft(place, (message) => {
    reveal.reset();
    return record(postMessage(id, message));
  });

  return { sender, reveal, finish };
}
