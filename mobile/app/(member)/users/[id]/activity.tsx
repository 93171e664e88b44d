export { ActivityHistory as default } from '@/screens/profile/ActivityHistory';
