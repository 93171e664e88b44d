export { RoomMembers as default } from '@/screens/chat/RoomMembers';
