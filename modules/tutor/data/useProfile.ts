import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { useLocale } from '@/lib/i18n';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import type { LessonLanguage } from '@/schemas/languages';
import { showToast } from '@/state/toast';

export const profileQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => unwrap(api.me.$get()),
});

export const useProfile = () => useQuery(profileQuery).data;

export function useLessonLanguage(): LessonLanguage {
  const locale = useLocale();
  return useProfile()?.lessonLanguage ?? locale;
}

export function useChooseLessonLanguage() {
  const queryClient = useQueryClient();
  const errorMessage = useErrorMessage();
  const { queryKey } = profileQuery;

  return useMutation({
    mutationFn: (lessonLanguage: LessonLanguage) =>
      unwrap(api.me.$patch({ json: { lessonLanguage } })),
    onMutate: async (lessonLanguage) => {
      await queryClient.cancelQueries({ queryKey });
      const before = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, before && { ...before, lessonLanguage });
      return before;
    },
    onError: (error, _language, before) => {
      queryClient.setQueryData(queryKey, (now) => (now?.id === before?.id ? before : now));
      showToast(errorMessage(error), 'error');
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
