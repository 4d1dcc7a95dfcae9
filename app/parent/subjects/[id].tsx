export { EditSubjectScreen as default } from '@/modules/subjects/ui/EditSubjectScreen';
