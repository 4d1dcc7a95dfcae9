export { ParentNavigator as default } from '@/modules/dashboard/ui/ParentNavigator';

// A screen opened by a link or a notification gets the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
