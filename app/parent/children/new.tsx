export { AddChildScreen as default } from '@/modules/children/ui/AddChildScreen';
