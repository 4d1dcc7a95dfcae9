import { noop, queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { useLocale } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import type { LessonLanguage } from '@/schemas/languages';

import { profileQuery, useProfile } from './useProfile';

/** Chosen, but not yet saved on the server. Dictation can use it offline, also after a restart. */
const heldLanguageQuery = queryOptions<LessonLanguage | null>({
  queryKey: ['held-lesson-language'],
  queryFn: skipToken,
});

const held = () => queryClient.getQueryData(heldLanguageQuery.queryKey);
const hold = (language: LessonLanguage | null) =>
  queryClient.setQueryData(heldLanguageQuery.queryKey, language);

export function useLessonLanguage(): LessonLanguage {
  const chosen = useQuery(heldLanguageQuery).data;
  const saved = useProfile()?.lessonLanguage;
  const locale = useLocale();
  return chosen ?? saved ?? locale;
}

export async function saveHeldLanguage() {
  const lessonLanguage = held();
  if (!lessonLanguage) return;
  const profile = await unwrap(api.me.$patch({ json: { lessonLanguage } }));
  void queryClient.cancelQueries({ queryKey: profileQuery.queryKey });
  queryClient.setQueryData(profileQuery.queryKey, profile);
  if (held() === lessonLanguage) hold(null);
}

export function chooseLessonLanguage(language: LessonLanguage) {
  hold(language);
  saveHeldLanguage().catch(noop);
}
