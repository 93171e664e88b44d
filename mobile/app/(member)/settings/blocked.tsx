export { BlockedMembers as default } from '@/screens/chat/BlockedMembers';
