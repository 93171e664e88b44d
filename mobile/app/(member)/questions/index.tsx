export { QuestionList as default } from '@/screens/questions/QuestionList';
