export { MemberProfile as default } from '@/screens/profile/MemberProfile';
