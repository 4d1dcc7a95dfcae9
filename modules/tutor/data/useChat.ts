import { useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { useServices } from '@/lib/services';
import { dropDelivered } from '@/state/drafts';

import type { Chat } from '../logic/chat';
import { profileQuery } from './useProfile';

// A quiet chat still changes: a parent can set another attempt limit, or the session can time out.
const QUIET_REFRESH_MS = 30_000;

export const chatKey = (sessionId: string) => ['chat', sessionId];

export function useChat(id: string) {
  const { photos } = useServices();
  return useQuery({
    queryKey: chatKey(id),
    queryFn: async (): Promise<Chat> => {
      const { session, messages } = await unwrap(api.sessions[':id'].$get({ param: { id } }));
      const storedIds = messages.map((message) => message.id);
      dropDelivered(storedIds, photos);
      return { subject: session.subject, session, messages };
    },
    refetchInterval: ({ state }) => state.data?.session.status === 'active' && QUIET_REFRESH_MS,
  });
}

/** Shows what the server has just answered, with no second request for the whole chat. */
export function useSaveChat() {
  const queryClient = useQueryClient();
  return (chat: Chat) => {
    const { id, status } = chat.session;
    void queryClient.cancelQueries({ queryKey: chatKey(id) });
    queryClient.setQueryData(chatKey(id), chat);

    const question = chat.messages.find(({ flagged }) => !flagged)?.text ?? '';
    const open = { id, subject: chat.subject, question };
    queryClient.setQueryData(
      profileQuery.queryKey,
      (profile) => profile && { ...profile, openSession: status === 'active' ? open : null }
    );
  };
}
