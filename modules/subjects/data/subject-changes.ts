import { alreadyGone, api, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { OLDER_SESSIONS_KEY } from '@/modules/transcripts/data/useSessions';
import type { SubjectChanges } from '@/schemas/subjects';

import { subjectsQuery } from './useSubjects';

const refreshList = () => queryClient.invalidateQueries({ queryKey: subjectsQuery.queryKey });

export async function addSubject(name: string) {
  await api.subjects.$post({ json: { name } });
  await refreshList();
}

export async function changeSubject(id: string, json: SubjectChanges) {
  await api.subjects[':id'].$patch({ param: { id }, json });
  await Promise.all([refreshList(), queryClient.resetQueries({ queryKey: OLDER_SESSIONS_KEY })]);
}

/** A subject that has sessions is only hidden. */
export async function deleteSubject(id: string) {
  const reply = await unwrap(api.subjects[':id'].$delete({ param: { id } })).catch(alreadyGone);
  await refreshList();
  return reply?.result === 'hidden' ? 'hidden' : 'deleted';
}
