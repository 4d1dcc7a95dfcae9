export { TranscriptScreen as default } from '@/modules/transcripts/ui/TranscriptScreen';
