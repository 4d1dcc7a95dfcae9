export { EmailScreen as default } from '@/modules/settings/ui/EmailScreen';
