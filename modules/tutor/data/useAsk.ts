import { getLocales } from 'expo-localization';

import { api, isApiError, unwrap } from '@/lib/api';
import type { NewMessage } from '@/schemas/sessions';
import type { SubjectLabel } from '@/schemas/subjects';
import { noteSession, type DraftPlace } from '@/state/drafts';

import { withTurn } from '../logic/chat';
import { useSaveChat } from './useChat';
import { useLessonLanguage } from './useLessonLanguage';
import { postMessage, useSendDraft } from './useSendDraft';

/** Opens a session with the drafted question. Only the server says whether the family may. */
export function useAsk(place: DraftPlace, subject: SubjectLabel) {
  const lessonLanguage = useLessonLanguage();
  const saveChat = useSaveChat();

  async function askInNewSession(question: NewMessage) {
    const json = { subjectId: subject.id, lessonLanguage, region: getLocales()[0].regionCode };
    const session = await unwrap(api.sessions.$post({ json }));
    noteSession(place, session.id);
    return postMessage(session.id, question);
  }

  // The first try may have been stored, and a second session would cost a second free one.
  const askAgain = (sessionId: string, question: NewMessage) =>
    postMessage(sessionId, question).catch((error: unknown) => {
      if (isApiError(error, 'not_found', 'session_finished')) return askInNewSession(question);
      throw error;
    });

  return useSendDraft(place, async (question, { sessionId }) => {
    const turn = await (sessionId ? askAgain(sessionId, question) : askInNewSession(question));
    saveChat(withTurn({ subject, messages: [] }, turn));
    return turn;
  });
}
