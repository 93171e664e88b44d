export { GuideSettings as default } from '@/screens/questions/GuideSettings';
