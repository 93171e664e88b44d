export { NotificationSettings as default } from '@/screens/notifications/NotificationSettings';
