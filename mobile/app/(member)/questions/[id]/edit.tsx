export { EditQuestion as default } from '@/screens/questions/EditQuestion';
