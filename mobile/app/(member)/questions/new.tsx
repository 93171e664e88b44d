export { AskQuestion as default } from '@/screens/questions/AskQuestion';
