export { CasePage as default } from '@/screens/moderation/CasePage';
