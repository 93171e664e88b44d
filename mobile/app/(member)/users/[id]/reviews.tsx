export { Reviews as default } from '@/screens/profile/Reviews';
