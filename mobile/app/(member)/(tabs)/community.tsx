export { Community as default } from '@/screens/community/Community';
