export { ChatRoom as default } from '@/screens/chat/ChatRoom';
