export { ChildSignInScreen as default } from '@/modules/auth/ui/ChildSignInScreen';
