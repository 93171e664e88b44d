export { Inbox as default } from '@/screens/notifications/Inbox';
