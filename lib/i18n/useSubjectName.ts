import { useTranslation } from 'react-i18next';

import type { SubjectKey } from '@/schemas/subjects';

/** A built-in subject is translated by its key. A family's own keeps the name that it was given. */
export function useSubjectName() {
  const { t } = useTranslation();
  return ({ key, name }: { key: SubjectKey | null; name: string }): string =>
    key ? t(`subjects.${key}`) : name;
}
