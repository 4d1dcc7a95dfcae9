import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSubjects } from '../data/useSubjects';
import { SubjectForm } from './SubjectForm';

export function EditSubjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = useSubjects().data?.find((subject) => subject.id === id && !subject.builtIn);
  // Kept as it was opened: a deleted subject leaves the list before its form has closed.
  const [subject] = useState(listed);
  return subject ? <SubjectForm subject={subject} /> : <Redirect href="/parent/subjects" />;
}
