export { ChangePassword as default } from '@/screens/settings/ChangePassword';
