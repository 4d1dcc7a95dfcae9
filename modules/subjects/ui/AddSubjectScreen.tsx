import { SubjectForm } from './SubjectForm';

export function AddSubjectScreen() {
  return <SubjectForm />;
}
