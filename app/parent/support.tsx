export { SupportScreen as default } from '@/modules/settings/ui/SupportScreen';
