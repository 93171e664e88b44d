export { WordFilter as default } from '@/screens/moderation/WordFilter';
