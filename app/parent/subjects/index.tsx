export { SubjectsScreen as default } from '@/modules/subjects/ui/SubjectsScreen';
