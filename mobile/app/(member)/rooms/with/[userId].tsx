export { DirectRoom as default } from '@/screens/chat/DirectRoom';
