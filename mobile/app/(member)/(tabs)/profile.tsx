export { OwnProfile as default } from '@/screens/profile/OwnProfile';
