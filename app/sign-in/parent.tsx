export { ParentSignInScreen as default } from '@/modules/auth/ui/ParentSignInScreen';
