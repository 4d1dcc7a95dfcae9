export { SessionsScreen as default } from '@/modules/transcripts/ui/SessionsScreen';
