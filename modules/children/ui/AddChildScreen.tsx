import { ChildForm } from './ChildForm';

export function AddChildScreen() {
  return <ChildForm />;
}
