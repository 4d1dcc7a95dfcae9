export { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
export { RootNavigator as default } from '@/modules/auth/ui/RootNavigator';
