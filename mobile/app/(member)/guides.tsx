export { Guides as default } from '@/screens/questions/Guides';
