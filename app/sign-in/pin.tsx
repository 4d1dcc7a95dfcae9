export { PinScreen as default } from '@/modules/auth/ui/PinScreen';
