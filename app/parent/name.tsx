export { NameScreen as default } from '@/modules/settings/ui/NameScreen';
