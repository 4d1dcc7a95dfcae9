export { ChildrenScreen as default } from '@/modules/children/ui/ChildrenScreen';
