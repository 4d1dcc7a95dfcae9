export { SubjectPickerScreen as default } from '@/modules/tutor/ui/home/SubjectPickerScreen';
