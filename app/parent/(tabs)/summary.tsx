export { SummaryScreen as default } from '@/modules/summary/ui/SummaryScreen';
