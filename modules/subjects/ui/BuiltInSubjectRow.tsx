import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { useInstantSave } from '@/components/settings/useInstantSave';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import type { Subject } from '@/schemas/subjects';

import { changeSubject } from '../data/subject-changes';

type Props = { subject: Subject };

export function BuiltInSubjectRow({ subject }: Props) {
  const subjectName = useSubjectName();
  const visibility = useInstantSave(!subject.hidden, (shown) =>
    changeSubject(subject.id, { hidden: !shown })
  );
  return (
    <SwitchRow
      {...visibility}
      leading={<SubjectDrawing subjectKey={subject.key} size={40} />}
      label={subjectName(subject)}
    />
  );
}
