export { AddSubjectScreen as default } from '@/modules/subjects/ui/AddSubjectScreen';
