export { Chats as default } from '@/screens/chat/Chats';
