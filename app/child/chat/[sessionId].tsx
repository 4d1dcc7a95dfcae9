export { ChatScreen as default } from '@/modules/tutor/ui/chat/ChatScreen';
