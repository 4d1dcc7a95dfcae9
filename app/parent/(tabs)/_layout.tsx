export { DashboardTabs as default } from '@/modules/dashboard/ui/DashboardTabs';
