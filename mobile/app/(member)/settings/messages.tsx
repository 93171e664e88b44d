export { MessageSettings as default } from '@/screens/chat/MessageSettings';
