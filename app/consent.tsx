export { ConsentScreen as default } from '@/modules/auth/ui/ConsentScreen';
