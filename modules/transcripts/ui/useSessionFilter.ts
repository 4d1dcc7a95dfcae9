import { router, useLocalSearchParams } from 'expo-router';

import { useSubjectName } from '@/lib/i18n/useSubjectName';
import { useChildren } from '@/modules/children/data/useChildren';
import { useSubjects } from '@/modules/subjects/data/useSubjects';

import type { Filter } from '../data/useSessions';

export type FilterOption = { id: string; name: string };

// A child or a subject may be deleted while the tab still filters by it.
const stillOffered = (id: string | undefined, options: FilterOption[] | undefined) =>
  options ? options.find((option) => option.id === id)?.id : id;

/** The filter lives in the route, so that another screen can open the list with one. */
export function useSessionFilter() {
  const params = useLocalSearchParams<Filter>();
  const subjectName = useSubjectName();
  const children = useChildren().data;
  const subjects = useSubjects().data?.map((subject) => ({
    id: subject.id,
    name: subjectName(subject),
  }));
  const childId = stillOffered(params.childId, children);
  const subjectId = stillOffered(params.subjectId, subjects);

  return {
    filter: { childId, subjectId },
    children,
    subjects,
    change: (changes: Filter) => router.setParams(changes),
  };
}
