export { EditChildScreen as default } from '@/modules/children/ui/EditChildScreen';
