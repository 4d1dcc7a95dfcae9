export { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
export { ChildNavigator as default } from '@/modules/tutor/ui/ChildNavigator';
