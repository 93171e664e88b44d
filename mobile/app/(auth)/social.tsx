export { SocialReturn as default } from '@/screens/auth/SocialReturn';
