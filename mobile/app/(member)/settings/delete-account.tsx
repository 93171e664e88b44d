export { DeleteAccount as default } from '@/screens/settings/DeleteAccount';
