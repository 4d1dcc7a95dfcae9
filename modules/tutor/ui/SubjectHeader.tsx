import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { Header } from '@/components/layout/Header';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import type { SubjectLabel } from '@/schemas/subjects';

type Props = { subject: SubjectLabel; subtitle?: string; actions?: ReactNode };

const ROOM_FOR_ALL = 375;

export function SubjectHeader({ subject, ...header }: Props) {
  const subjectName = useSubjectName();
  const { width, fontScale } = useWindowDimensions();
  const crowded = Boolean(header.actions) && width / fontScale < ROOM_FOR_ALL;
  return (
    <Header
      {...header}
      back="/child"
      title={subjectName(subject)}
      leading={!crowded && <SubjectDrawing subjectKey={subject.key} size={40} />}
    />
  );
}
